import type { Board } from '../../domain/board';
import { useDialogs } from '../../hooks/useDialogs';
import type { IconName } from '../Icon';
import { SettingsRow } from './SettingsRow';
import { type Choice, ChoiceDialog } from '../dialogs/ChoiceDialog';

interface BoardChoiceRowProps {
  icon: IconName;
  label: string;
  /** Names the choice of no particular board. */
  noneLabel: string;
  boards: readonly Board[];
  boardId: string | null;
  onChange(boardId: string | null): void;
}

/** A settings row whose value is a board. */
export function BoardChoiceRow({
  icon,
  label,
  noneLabel,
  boards,
  boardId,
  onChange,
}: BoardChoiceRowProps) {
  const dialogs = useDialogs();

  async function chooseBoard() {
    const choice = await dialogs.open<Choice<string | null>>(close => (
      <ChoiceDialog
        icon={icon}
        title={label}
        choices={[
          { value: null, label: noneLabel },
          ...boards.map(board => ({ value: board.id, label: board.name })),
        ]}
        value={boardId}
        onClose={close}
      />
    ));
    if (choice) {
      onChange(choice.value);
    }
  }

  return (
    <SettingsRow
      icon={icon}
      label={label}
      value={boards.find(board => board.id === boardId)?.name ?? noneLabel}
      onPress={chooseBoard}
    />
  );
}
