import { fireEvent, screen } from 'expo-router/testing-library';
import { pass } from './renderApp';

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
