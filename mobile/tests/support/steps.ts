import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { appModule, storedText } from './app';

export async function press(name: string | RegExp, role = 'button') {
  const query = { name, disabled: false };
  await screen.findByRole(role, query);
  // Found again, since an answer that came meanwhile may have put another of that name in its place.
  fireEvent.press(screen.getByRole(role, query));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pullToRefresh() {
  const control = screen.UNSAFE_getAllByType(appModule('react-native').RefreshControl).at(-1)!;
  await act(() => control.props.onRefresh());
}

export function allSaved() {
  return screen.findByText('All changes saved');
}

/** Waits until what a form's live check reads is stored, so that the form can be used offline. */
export function rulesSynced() {
  return waitFor(() =>
    ['["reference"]', '["spending"]'].forEach((key) => expect(storedText()).toContain(key)),
  );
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
