// The controls beside the preview. Each scenario keeps its own data between visits.

import type { FakePhoneState } from '../fakes/fakePhone';

interface PhoneControl {
  isChecked(state: FakePhoneState): boolean;
  getChanges(isChecked: boolean): Partial<FakePhoneState>;
}

const CONTROLS_BY_ID: Record<string, PhoneControl> = {
  offline: {
    isChecked: state => !state.isOnline,
    getChanges: isOffline => ({ isOnline: !isOffline }),
  },
  metered: { isChecked: state => state.isMetered, getChanges: isMetered => ({ isMetered }) },
  premium: { isChecked: state => state.ownsPremium, getChanges: ownsPremium => ({ ownsPremium }) },
  deny: {
    isChecked: state => state.permissionAnswer === 'denied',
    getChanges: isDenied => ({
      permissionAnswer: isDenied ? 'denied' : 'granted',
      permissionStatuses: {},
    }),
  },
};

const frame = document.querySelector('iframe')!;
const scenarioSelect = document.querySelector<HTMLSelectElement>('#scenario')!;
const largeTextCheckbox = document.querySelector<HTMLInputElement>('#large-text')!;
const sampleLabel = document.querySelector<HTMLElement>('#sample-label')!;

function restartApp(): void {
  const scenario = scenarioSelect.value;
  sampleLabel.hidden = true;
  const parameters = new URLSearchParams({ scenario, profile: scenario.replace('/', '-') });
  if (largeTextCheckbox.checked) parameters.set('fontScale', '2');
  frame.src = `./app.html?${parameters}`;
}

/** A change is made as on a phone: leave the app, change the setting, and return. */
function bindPhoneControls(): void {
  const phone = frame.contentWindow!.fakePhone!;
  for (const [id, control] of Object.entries(CONTROLS_BY_ID)) {
    const checkbox = document.querySelector<HTMLInputElement>(`#${id}`)!;
    checkbox.checked = control.isChecked(phone.getState());
    checkbox.onchange = () => {
      phone.setState({ ...control.getChanges(checkbox.checked), isForeground: false });
      phone.setState({ isForeground: true });
    };
  }
}

scenarioSelect.addEventListener('change', restartApp);
largeTextCheckbox.addEventListener('change', restartApp);
document.querySelector('#restart')!.addEventListener('click', restartApp);
window.addEventListener('message', event => {
  if (event.data === 'sample-response') sampleLabel.hidden = false;
  if (event.data === 'phone-ready') bindPhoneControls();
});
restartApp();
