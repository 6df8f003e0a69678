import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/dialogs/MenuDialog';
import { type BoardDraft, replaceSlot, swapSlots } from '../../domain/board';
import type { ButtonDraft } from '../../domain/buttonDraft';
import { pickDistinctColor } from '../../domain/color';
import { useDialogs } from '../../hooks/useDialogs';
import { getButtonName } from '../../localization/formatting';

/** Returns the handler for a press on a slot: the picker when it is empty, otherwise its menu. */
export function useSlotActions(
  { slotButtonIds }: BoardDraft,
  contents: (ButtonDraft | null)[],
  changeDraft: (changes: Partial<BoardDraft>) => void,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();

  function openPicker(slotIndex: number) {
    const suggestedColor = pickDistinctColor(
      contents.flatMap(content => content?.bgColor ?? []),
    );
    navigation.navigate('ButtonPicker', {
      target: { slotIndex, suggestedColor },
    });
  }

  function listSwapItems(slotIndex: number): MenuItem[] {
    const items = contents.map((content, otherIndex): MenuItem => ({
      icon: 'swap-horizontal',
      tone: 'neutral',
      label: t('boards.editor.swap', { number: otherIndex + 1 }),
      hint: content ? getButtonName(t, content) : t('boards.emptySlot'),
      onSelect: () =>
        changeDraft({
          slotButtonIds: swapSlots(slotButtonIds, slotIndex, otherIndex),
        }),
    }));
    return items.filter((_, otherIndex) => otherIndex !== slotIndex);
  }

  return async function openSlot(slotIndex: number) {
    const content = contents[slotIndex];
    const buttonId = slotButtonIds[slotIndex];
    if (!content || buttonId === null) {
      openPicker(slotIndex);
      return;
    }
    await dialogs.showMenu({
      title: getButtonName(t, content),
      items: [
        {
          icon: 'view-grid-outline',
          label: t('boards.editor.change'),
          onSelect: () => openPicker(slotIndex),
        },
        {
          icon: 'pencil-outline',
          label: t('buttons.editor.editTitle'),
          onSelect: () => navigation.navigate('ButtonEditor', { buttonId }),
        },
        ...listSwapItems(slotIndex),
        {
          icon: 'close',
          tone: 'danger',
          label: t('boards.editor.clear'),
          onSelect: () =>
            changeDraft({
              slotButtonIds: replaceSlot(slotButtonIds, slotIndex, null),
            }),
        },
      ],
    });
  };
}
