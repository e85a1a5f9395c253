import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { ListGroup } from '../Card';
import { Icon } from '../Icon';
import type { CloseSheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { spacing } from '../tokens';
import { Touchable } from '../Touchable';
import type { DialogRequest, MenuAction, TextPromptOptions } from './dialogStore';

const MAX_TEXT_LENGTH = 120;

export function DialogContent({
  request,
  closeSheet,
}: {
  request: DialogRequest;
  closeSheet: CloseSheet;
}): ReactElement {
  switch (request.type) {
    case 'menu':
      return (
        <ListGroup>
          {request.actions.map(action => (
            <MenuRow key={action.label} {...action} onPress={() => closeSheet(action.onPress)} />
          ))}
        </ListGroup>
      );
    case 'confirm':
      return (
        <>
          <Text color="textSecondary" style={styles.message}>
            {request.message}
          </Text>
          <View style={styles.buttons}>
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => closeSheet(() => request.resolve(true))}
            />
            <Button label="Cancel" variant="secondary" onPress={closeSheet} />
          </View>
        </>
      );
    case 'text':
      return <TextForm {...request} onSubmit={text => closeSheet(() => request.resolve(text))} />;
  }
}

function MenuRow({ label, icon, isDestructive, onPress }: MenuAction): ReactElement {
  const color = isDestructive ? 'danger' : 'textPrimary';
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.menuRow}>
      <Icon name={icon} color={color} />
      <Text font="medium" color={color} style={styles.menuLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

function TextForm({
  label,
  initialText,
  onSubmit,
}: TextPromptOptions & { onSubmit(text: string): void }): ReactElement {
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();
  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={() => trimmedText && onSubmit(trimmedText)}
      />
      <Button label="Save" disabled={trimmedText === ''} onPress={() => onSubmit(trimmedText)} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginHorizontal: spacing.xs, marginBottom: spacing.xs },
  buttons: { gap: spacing.sm },
  menuRow: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  menuLabel: { flex: 1 },
});
