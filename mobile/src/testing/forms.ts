import { fireEvent, screen } from '@testing-library/react-native';

/** Sets the text of each input, which `textsByLabel` identifies by its label. */
export function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

export function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}
