// The controls beside the preview. Each scenario keeps its own data between visits.

const frame = document.querySelector('iframe')!;
const scenarioSelect = document.querySelector<HTMLSelectElement>('#scenario')!;
const sampleLabel = document.querySelector<HTMLElement>('#sample-label')!;

function restartApp(): void {
  const scenario = scenarioSelect.value;
  sampleLabel.hidden = true;
  frame.src = `./app.html?${new URLSearchParams({ scenario, profile: scenario.replace('/', '-') })}`;
}

scenarioSelect.addEventListener('change', restartApp);
document.querySelector('#restart')!.addEventListener('click', restartApp);
window.addEventListener('message', event => {
  if (event.data === 'sample-response') sampleLabel.hidden = false;
});
restartApp();

export {};
