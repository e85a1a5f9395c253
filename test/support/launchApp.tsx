import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { Scenario } from '../../dev/scenarios/scenario';
import { createTestPhone, type ServiceOverrides, type TestPhone } from './testPhone';

// Real inference shares the cores with the other workers.
configure({ asyncUtilTimeout: 60_000 });

/** Starts the whole app on `phone`. */
export async function launchApp(phone: TestPhone, overrides?: ServiceOverrides): Promise<void> {
  // Real files, SQL and engines update the app at any time, which act() cannot enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App services={await phone.startProcess(overrides)} />);
}

/** Kills the app without letting it finish its work, then launches it again. */
export async function restartApp(phone: TestPhone, overrides?: ServiceOverrides): Promise<void> {
  await phone.killProcess();
  screen.unmount();
  await launchApp(phone, overrides);
}

export async function launchScenario(scenario: Scenario): Promise<TestPhone> {
  const phone = createTestPhone(scenario.phoneState);
  await scenario.seedData?.(await phone.startRuntime());
  await launchApp(phone, scenario.overrideServices);
  return phone;
}

/** Waits for an enabled control with the accessible name `name`, and presses it. */
export async function pressControl(name: string | RegExp, role: string = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitUntilGone(text: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}
