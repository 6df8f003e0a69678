import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

type Element = ReturnType<typeof screen.getByRole>;

export function getButton(name: string) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string) {
  return screen.queryByRole('button', { name });
}

export function isTabBarVisible(): boolean {
  return screen.queryAllByTestId('tab').length > 0;
}

/** A virtualized list positions its cells absolutely, in any order in the tree. */
function getCellTop(element: Element): number {
  if (element.props.index !== undefined || !element.parent) {
    return StyleSheet.flatten(element.props.style).top;
  }
  return getCellTop(element.parent);
}

/** Returns the names on the Boards list, from the top down. */
export function listBoardNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Options for / })
    .sort((a, b) => getCellTop(a) - getCellTop(b))
    .map(menu => menu.props.accessibilityLabel.replace('Options for ', ''));
}
