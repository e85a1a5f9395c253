interface SignalDefinition {
  /** Points toward the risk score. */
  weight: number;
  /** Real senders say this too, so it counts in full only beside an unverified way to respond. */
  isPretext?: boolean;
  title: string;
  explanation: string;
}

const DEFINITIONS = {
  look_alike_link: {
    weight: 60,
    title: 'The link imitates a known name',
    explanation: 'It looks like a company’s address, but isn’t.',
  },
  brand_mismatch: {
    weight: 35,
    title: 'The link isn’t the sender’s',
    explanation: 'It doesn’t go to the company that is named.',
  },
  disguised_link: {
    weight: 55,
    title: 'The link is disguised',
    explanation: 'It hides where it really goes.',
  },
  throwaway_link: {
    weight: 35,
    title: 'The link is a throwaway address',
    explanation: 'Anyone can set up this kind of site in minutes.',
  },
  bait_link: {
    weight: 30,
    title: 'The link is named to look official',
    explanation: 'Real companies use their own name, not words like these.',
  },
  messenger_link: {
    weight: 30,
    title: 'It moves you to another app',
    explanation: 'Scammers prefer private chats.',
  },
  shortened_link: {
    weight: 18,
    title: 'The link is shortened',
    explanation: 'You can’t see where it leads.',
  },
  opaque_link: {
    weight: 30,
    title: 'The link gives nothing away',
    explanation: 'Its address is a jumble that names no one.',
  },
  unknown_link: {
    weight: 22,
    title: 'The link is unfamiliar',
    explanation: 'It doesn’t match anyone named in the message.',
  },
  anonymous_sender: {
    weight: 12,
    title: 'It doesn’t say who it’s from',
    explanation: 'Real businesses give their name before a link.',
  },
  disguised_words: {
    weight: 30,
    title: 'Its words are misspelled on purpose',
    explanation: 'That gets a message past spam filters.',
  },
  surprise_charge: {
    weight: 22,
    isPretext: true,
    title: 'It reports a charge to alarm you',
    explanation: 'Check it in your bank’s own app instead.',
  },
  code_request: {
    weight: 65,
    title: 'It asks for a code or password',
    explanation: 'No real company or friend needs yours.',
  },
  untraceable_payment: {
    weight: 45,
    title: 'It asks for money you can’t get back',
    explanation: 'Gift cards, crypto and transfers can’t be reversed.',
  },
  relative: {
    weight: 50,
    title: 'It claims to be family on a new number',
    explanation: 'Call the number you already have for them.',
  },
  stranger: {
    weight: 30,
    title: 'It strikes up a chat with a stranger',
    explanation: 'Long scams often start with a wrong number.',
  },
  prize: {
    weight: 35,
    title: 'It promises a prize',
    explanation: 'You can’t win something you didn’t enter.',
  },
  free_offer: {
    weight: 24,
    isPretext: true,
    title: 'It dangles something free',
    explanation: 'An offer that you didn’t ask for is a common lure.',
  },
  job_offer: {
    weight: 40,
    title: 'It offers easy work',
    explanation: 'Real employers don’t hire by surprise text.',
  },
  easy_money: {
    weight: 35,
    title: 'It promises easy money',
    explanation: 'Sure profits and instant loans are bait.',
  },
  miracle_cure: {
    weight: 30,
    title: 'It sells a miracle cure',
    explanation: 'These offers hide a subscription or take your card.',
  },
  premium_number: {
    weight: 35,
    title: 'Replying may cost you',
    explanation: 'It points to a premium-rate number or service.',
  },
  link_workaround: {
    weight: 50,
    title: 'It works around your phone’s protection',
    explanation: 'These steps turn on a link that your phone blocked.',
  },
  credentials: {
    weight: 28,
    isPretext: true,
    title: 'It asks you to confirm your details',
    explanation: 'A common way to steal a login or card.',
  },
  account_threat: {
    weight: 24,
    isPretext: true,
    title: 'It says your account is at risk',
    explanation: 'Fear makes people act without checking.',
  },
  unrecognized_activity: {
    weight: 24,
    isPretext: true,
    title: 'It asks you to act if this wasn’t you',
    explanation: 'It counts on your hurry to undo something.',
  },
  delivery_problem: {
    weight: 22,
    isPretext: true,
    title: 'It claims a delivery problem',
    explanation: 'Almost everyone is waiting for a parcel.',
  },
  payment: {
    weight: 22,
    isPretext: true,
    title: 'It asks for a payment',
    explanation: 'A common way to get your card number.',
  },
  refund: {
    weight: 24,
    isPretext: true,
    title: 'It says money is waiting for you',
    explanation: 'To “pay” you, it will ask for your bank details.',
  },
  legal_threat: {
    weight: 24,
    isPretext: true,
    title: 'It threatens you',
    explanation: 'Officials send letters, not threats by text.',
  },
  sensitive_subject: {
    weight: 10,
    isPretext: true,
    title: 'It’s about your account, money or mail',
    explanation: 'Open the company’s own app or site instead.',
  },
  call_to_action: {
    weight: 12,
    isPretext: true,
    title: 'It pushes you to respond',
    explanation: 'It wants you to tap or call without checking first.',
  },
  urgency: {
    weight: 12,
    isPretext: true,
    title: 'It rushes you',
    explanation: 'A short deadline stops you checking.',
  },
  model_judgment: {
    weight: 30,
    title: 'Your model finds it deceptive',
    explanation: 'It reads like a known kind of scam.',
  },
} satisfies Record<string, SignalDefinition>;

export type SignalName = keyof typeof DEFINITIONS;

export const SIGNALS: Record<SignalName, SignalDefinition> = DEFINITIONS;

export interface Finding {
  signal: SignalName;
  /** The evidence, as a range of the message. Empty when there is none to show. */
  startIndex: number;
  endIndex: number;
  /** The real address of the company that the message imitates. */
  officialDomain?: string;
}
