import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUSION_SOURCE = `    do {
      var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude the document directory from backups: %@", error.localizedDescription)
    }`;

/** Throws if `appDelegateSource` lacks the line of Expo's template that the code is inserted before. */
export function addBackupExclusion(appDelegateSource: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegateSource,
    newSrc: EXCLUSION_SOURCE,
    tag: 'backup-exclusion',
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    comment: '//',
  }).contents;
}

/**
 * Keeps the document directory, which holds the database and the attachments, out of iOS backups. No Expo module
 * exposes that attribute, so the app delegate sets it at launch.
 */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = addBackupExclusion(delegateConfig.modResults.contents);
    return delegateConfig;
  });

export default withBackupExclusion;
