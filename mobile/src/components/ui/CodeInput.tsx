import { CODE_LENGTH, normalizeDigits } from '@tern/protocol';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Text, COMPACT_MAX_FONT_SCALE } from './Text';
import { getBoxClasses } from './TextField';

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  hasError: boolean;
}

/** One transparent input over the digit boxes, so that pasting and the system's code autofill work. */
export function CodeInput({ label, value, onChange, hasError }: CodeInputProps): ReactNode {
  return (
    <View>
      {/* Digits run left to right in every language. */}
      <View aria-hidden className="flex-row gap-2" style={{ direction: 'ltr' }}>
        {range(CODE_LENGTH).map((index) => (
          <View
            key={index}
            className={`min-h-[58px] flex-1 items-center justify-center rounded-xl border ${getBoxClasses(index === value.length, hasError)}`}
          >
            <Text variant="headline" weight="medium" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        // iOS ignores touches on a view whose opacity is below 0.01.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
