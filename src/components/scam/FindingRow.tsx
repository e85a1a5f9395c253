import type { ReactElement } from 'react';
import { ListRow, type IconName, type Tone } from '../../design';
import { SIGNALS, type Finding, type SignalName } from '../../scam';

const ICON_BY_SIGNAL: Partial<Record<SignalName, IconName>> = {
  code_request: 'form-textbox-password',
  credentials: 'card-account-details-outline',
  payment: 'credit-card-outline',
  untraceable_payment: 'cash-remove',
  delivery_problem: 'package-variant-closed',
  urgency: 'timer-sand',
  prize: 'gift-outline',
  job_offer: 'briefcase-outline',
  relative: 'account-question-outline',
  anonymous_sender: 'incognito',
  call_to_action: 'gesture-tap',
  brand_mismatch: 'link-variant',
  model_judgment: 'brain',
};

export function FindingRow({
  finding: { signal, officialDomain },
  tone,
}: {
  finding: Finding;
  tone: Tone;
}): ReactElement {
  const { title, explanation } = SIGNALS[signal];
  const icon =
    ICON_BY_SIGNAL[signal] ?? (signal.endsWith('_link') ? 'link-variant' : 'alert-outline');
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={officialDomain ? `The real address is ${officialDomain}.` : explanation}
    />
  );
}
