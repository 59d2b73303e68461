import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getBaseName } from '@/utils/fileNames';

/** One line, shortened before the extension so that the type stays visible. */
export function FileName({ fileName }: { fileName: string }): ReactNode {
  const baseName = getBaseName(fileName);
  return (
    <View className="max-w-full self-start">
      <View className="flex-row" style={{ direction: 'ltr' }}>
        <Text variant="callout" weight="medium" numberOfLines={1} className="shrink">
          {baseName}
        </Text>
        <Text variant="callout" weight="medium" className="shrink-0">
          {fileName.slice(baseName.length)}
        </Text>
      </View>
    </View>
  );
}
