import { type ComponentRef, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import type { SendPlayerEvent } from '../../hooks/player/usePlayerMachine';

interface SwitchKeyInputProps {
  send: SendPlayerEvent;
}

/** An invisible field that keeps the focus, because React Native reports hardware keys only to a text input. */
export function SwitchKeyInput({ send }: SwitchKeyInputProps) {
  const { t } = useTranslation();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  return (
    <TextInput
      ref={inputRef}
      accessibilityLabel={t('player.switchInput')}
      accessibilityHint={t('player.switchInputHint')}
      value=""
      autoFocus
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      disableFullscreenUI
      disableKeyboardShortcuts
      submitBehavior="submit"
      onChangeText={text => send({ type: 'key', character: text.slice(-1) })}
      onSubmitEditing={() => send({ type: 'key', character: '\n' })}
      onBlur={() => inputRef.current?.focus()}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
