import regularUrl from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf';
import italicUrl from '@expo-google-fonts/roboto/400Regular_Italic/Roboto_400Regular_Italic.ttf';
import mediumUrl from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf';
import boldUrl from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf';

/** react-native-web's system font stack includes Roboto, so loading it gives Android's typography. */
export async function loadRoboto(): Promise<void> {
  const fontFaces = [
    new FontFace('Roboto', `url("${regularUrl}")`),
    new FontFace('Roboto', `url("${italicUrl}")`, { style: 'italic' }),
    new FontFace('Roboto', `url("${mediumUrl}")`, { weight: '500' }),
    new FontFace('Roboto', `url("${boldUrl}")`, { weight: '700' }),
  ];
  await Promise.all(fontFaces.map(async (fontFace) => document.fonts.add(await fontFace.load())));
}
