import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { payslips, payslipTrace } from '../../server/tests/support/sample-figures';
import { appModule, device, launchAs, newCompany, restartApp, setConnected, storedText } from './support/app';
import { press, signOut } from './support/steps';

const mockSensor = { enrolled: false, recognises: true, prompts: 0 };
jest.mock('expo-local-authentication', () => ({
  isEnrolledAsync: async () => mockSensor.enrolled,
  authenticateAsync: async () => {
    mockSensor.prompts++;
    return { success: mockSensor.recognises };
  },
}));

const net = 'CNY 12,387.50';
const path = '/payslips/2024-05';
let company;

beforeEach(async () => {
  Object.assign(mockSensor, { enrolled: false, recognises: true, prompts: 0 });
  company = await newCompany();
  await company.import({ payslips });
  await appModule('@/services/payslips/verification').forgetVerification();
});

async function enter(password = company.password) {
  fireEvent.changeText(await screen.findByLabelText('Password'), password);
  await press('Show payslip');
}

async function unlock() {
  await launchAs(company, 'employee', path);
  await enter();
  await screen.findByText(net);
}

/** Answers a way to tell the app where it is, as the system does. */
function watchAppState() {
  const listeners = new Set<(state: string) => void>();
  appModule('react-native').AppState.addEventListener = (_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (state: string) => act(() => [...listeners].forEach((listener) => listener(state)));
}

describe('payslips', () => {
  // A lock's call that was cut off with the app would hold up every later verification.
  afterEach(() => appModule('@/services/payslips/verification').reportLock());

  test('a wrong password shows no amount, and the right one leaves none on the device', async () => {
    await launchAs(company, 'employee', '/payslips');
    await press(/May 2024/);
    await enter('not-the-password-1');
    await screen.findByText(/Wrong password/);
    expect(screen.queryByText(payslipTrace)).toBeNull();
    await enter();
    await screen.findByText(net);

    // A write of the synced copy that comes after the payslip, so that the storage read here is not an old one.
    await company.import({ payslips: payslips.replaceAll('2024-06,', '2024-04,') });
    await press('Back');
    await waitFor(() => expect(storedText()).toContain('2024-04'));
    expect(storedText() + [...device.secureStore.values()].join(' ')).not.toMatch(payslipTrace);
    expect(readdirSync(device.folder, { recursive: true }).sort()).toEqual(['cache', 'document']);
  });

  test('no view around a payslip takes the focus, which would make it one item for a screen reader', async () => {
    await unlock();
    for (let view = screen.getByText(net).parent; view; view = view.parent)
      expect(view.props.focusable ?? view.props.tabIndex === 0).toBe(false);
  });

  test('screenshots are blocked for as long as a payslip’s screen is open, and no longer', async () => {
    const moveTo = watchAppState();
    await unlock();
    expect(device.screenshotsBlocked).toBe(true);
    moveTo('background');
    await screen.findByLabelText('Password');
    expect(device.screenshotsBlocked).toBe(true);
    await press('Back');
    await waitFor(() => expect(device.screenshotsBlocked).toBe(false));
  });

  test('the app switcher covers a payslip, and the background locks it', async () => {
    const moveTo = watchAppState();
    await unlock();
    moveTo('inactive');
    expect(screen.queryByText(net)).toBeNull();
    moveTo('active');
    await screen.findByText(net);
    moveTo('background');
    moveTo('active');
    await screen.findByLabelText('Password');
    expect(screen.queryByText(net)).toBeNull();
  });

  test("a payslip locks when the server's window ends", async () => {
    device.intercept = async (call, send) => {
      const response = await send();
      if (call.path !== path) return response;
      return new Response(JSON.stringify({ ...JSON.parse(await response.text()), visibleForSeconds: 2 }));
    };
    await unlock();
    await screen.findByLabelText('Password');
    expect(screen.queryByText(net)).toBeNull();
  });

  test('signing out ends the verification, so the next user is asked afresh', async () => {
    await launchAs(company, 'employee');
    await press(/Payslips/);
    await press(/May 2024/);
    await enter();
    await screen.findByText(net);
    await press('Back');
    await press('Back');
    await signOut();
    await screen.findByLabelText('Email');
    expect(appModule('@/services/payslips/verification').isVerified()).toBe(false);
  });

  test('a payslip cannot be opened offline', async () => {
    await unlock();
    await setConnected(false);
    await screen.findByText('Payslips can’t be opened offline');
    expect(screen.queryByText(net)).toBeNull();
    expect(screen.queryByLabelText('Password')).toBeNull();
  });

  test('after one password check, biometrics open a payslip, but only for a face they know', async () => {
    mockSensor.enrolled = true;
    await unlock();
    expect(mockSensor.prompts).toBe(0);
    expect(storedText()).not.toContain(device.secureStore.get('device-secret'));

    mockSensor.recognises = false;
    device.calls.length = 0;
    await restartApp(path);
    await waitFor(() => expect(mockSensor.prompts).toBe(1));
    await screen.findByRole('button', { name: 'Use face or fingerprint', disabled: false });
    expect(device.calls.map((call) => `${call.method} ${call.path}`)).not.toContain('POST /auth/reverify');
    mockSensor.recognises = true;
    await press('Use face or fingerprint');
    await screen.findByText(net);
  });

  test('a secret of an earlier session is dropped, and the password asked for', async () => {
    mockSensor.enrolled = true;
    device.secureStore.set('device-secret', 'of-an-earlier-session');
    await launchAs(company, 'employee', path);
    await waitFor(() => expect(device.secureStore.has('device-secret')).toBe(false));
    expect(screen.queryByText(net)).toBeNull();
    await enter();
    await screen.findByText(net);
  });
});
