import { fireEvent, screen } from '@testing-library/react-native';

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function allSaved() {
  return screen.findByText('All changes saved');
}

export async function signInWith(email: string, password: string) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press('Sign in');
}

export async function signOut() {
  await press('Profile', 'tab');
  await press('Sign out');
}
