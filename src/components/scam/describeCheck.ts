import type { IconName, Tone } from '../../design';
import { listFindings, type ScamCheck, type SignalName } from '../../scam';

interface CheckDescription {
  tone: Tone;
  icon: IconName;
  title: string;
  summary: string;
  advice: string;
}

const GENERAL_ADVICE =
  'Contact the sender through their own app, or a number that you already have. If you already paid or gave details, call your bank.';

const ADVICE_BY_SIGNAL: Partial<Record<SignalName, string>> = {
  relative: 'Call them on the number you already have before you send anything.',
  code_request: 'Never share a code. If you already did, change that account’s password now.',
  delivery_problem:
    'Expecting a parcel? Look it up in the carrier’s own app. If you already paid, call your bank.',
  job_offer: 'Don’t pay for training or tasks, and don’t send your ID. Block the sender.',
};

export function describeCheck(check: ScamCheck): CheckDescription {
  const advice =
    listFindings(check)
      .map(finding => ADVICE_BY_SIGNAL[finding.signal])
      .find(Boolean) ?? GENERAL_ADVICE;
  if (check.verdict === 'scam')
    return {
      tone: 'danger',
      icon: 'shield-alert-outline',
      title: 'This looks like a scam',
      summary: 'Don’t open the link or reply.',
      advice,
    };
  if (check.verdict === 'suspicious')
    return {
      tone: 'warning',
      icon: 'alert-outline',
      title: 'This is suspicious',
      summary: 'Check it before you act.',
      advice,
    };
  if (!check.isWordingChecked) {
    return {
      tone: 'textSecondary',
      icon: 'help-circle-outline',
      title: 'Only partly checked',
      summary:
        'Its links raise no alarm, but without a chat model Atoll reads only English wording.',
      advice,
    };
  }
  return {
    tone: 'success',
    icon: 'shield-check-outline',
    title: 'This looks safe',
    summary: 'No strong signs of a scam.',
    advice:
      'No check is certain. If it asks for money or a code, contact the sender another way first.',
  };
}
