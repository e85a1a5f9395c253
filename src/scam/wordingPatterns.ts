import type { SignalName } from './signals';

/** English wording by signal. A "~" allows a few words in between, within one sentence. */
const PHRASES: Partial<Record<SignalName, string[]>> = {
  code_request: [
    '(send|forward|give|tell|read|share|text) (me|us|it back|back)~(code|otp|pin|password|passcode)',
    '(reply|respond) with~(\\d.digit code|otp|pin|password|passcode|card number|ssn|(verification|security|digit|the) code)',
    '(code|otp)[^]{0,80}(send|forward|text|read) (it|that) (back|to me|to us|over)',
    '(provide|send|share|enter|confirm)~(cvv|card pin|atm pin|seed phrase|recovery phrase|social security number)',
  ],
  untraceable_payment: [
    '(buy|purchase|get me|pick up|pay (with|in|by|using))~(gift ?cards?|itunes cards?|steam cards?)',
    '(send|pay|transfer|deposit)~(bitcoin|btc|usdt|crypto|western union|moneygram)',
    '(move|transfer)~(safe|secure|holding) account',
  ],
  relative: [
    '(mum|mom|mam|mummy|dad|daddy|grandma|grandpa|nan)\\b[^]{0,90}(new (phone |mobile )?number|temporary number|friend.?s phone|(broke|lost|dropped|smashed|damaged) my phone|phone (is |got )?(broke|stolen|died|fell)\\w*)',
    '(grandma|grandpa|mum|mom|dad)\\b[^]{0,90}(bail|in jail|arrested)',
  ],
  stranger: [
    '(found|saw|got) your (number|contact)~(contacts|address book|phone)',
    '(sorry|apolog\\w+)~wrong number[^]{0,80}(friend|kind|nice|fate)',
    '(lonely|horny|sexy|hot) (singles?|girls?|wom[ae]n)',
    'secret admirer|whatsapp://chat',
    'long time no see|do you (still )?remember me|(are you|is this) (mr|mrs|ms|dr)|i.m \\w+\\W+(how (are|have) you|are you)',
    '(add|contact|message|text) (me|us|her|him) (on|via|at) (whatsapp|telegram)',
    'use (one of )?your (pictures?|photos?)[^]{0,160}(paid|compensated)|(intimate|naughty|rude) (chat|date|invite)|fanc(y|ies) you',
  ],
  prize: [
    '(you|u|ur|(yo)?ur (\\w+ ){1,2})(.ve| have| has| just| are)?( been| just)? ?(won(?!.t)|awarded|a winner|the winner)',
    '(selected|chosen|picked|eligible)~(receive|win|prize|reward|gift|award|winner)',
    '(claim|collect|redeem)~(prize|reward|gift|award|winnings|voucher|bonus)',
    '(lottery|sweepstakes?|raffle|lucky (draw|winner|day)|jackpot|prize (draw|guaranteed)|guaranteed~(prize|cash|award))',
    '(gift|something|freebie|present|surprise) for (you|u)|give.?a.?way\\w*',
    '(unredeemed|expiring) (\\w+ ){0,2}points',
    'points~(will |about to )expire~(redeem|today)',
    '(number|no|mobile|email) (has|have) (won|been (gifted|awarded))|been gifted',
    'selected to (stay|join|take part)|(powerball|euromillions|mega millions)',
    'guaranteed[^.!?]{0,80}prize|(call|dial|txt|text)~to claim|to claim\\W+(call|dial|txt|text)',
  ],
  job_offer: [
    '(earn|make|making|salary|income|pay you|paid)~\\d[\\d,]*~(per ?day|a day|daily|/day|per hour|(a|per|every) week|weekly)',
    'daily (salary|pay|income|wage|earnings)',
    '(part.time|remote|online|flexible) (\\w+ )?(job|work|position|role|opportunit\\w+)[^]{0,200}(whatsapp|telegram|no experience|minutes a day|years old|earn)',
    '(mystery|secret) shopper',
    'work from home[^]{0,80}(earn|[$£€]\\d)',
    '(like|rate|review) (\\w+ ){0,3}(hotels?|videos|products|merchants)[^]{0,120}(whatsapp|telegram|commission)',
  ],
  miracle_cure: [
    '(lose|shed|drop|melt|burn)\\w*~(\\d+ ?(lbs?|pounds|kg)|belly fat)|fat (buster|burner)',
    '(keto|cbd|diet\\w*)~(gumm(y|ies)|pills?|candy)|dr\\.? oz|penis (increase|enlarge\\w+)|viagra',
  ],
  easy_money: [
    '(guaranteed|double|triple|risk.free)~(returns?|profits?|money|investment)',
    '(crypto\\w*|bitcoin|btc|blockchain|forex|stock|trading|investment)~(profits?|signals|group|club|returns|opportunity)',
    '(pre.?approved|approved|qualify|eligible)~(loan|grant|debt relief|forgiveness|cash advance)',
    '(loan|cash|funds)~no credit check',
    '(inheritance|mill?ion (dollars?|usd|pounds)|loans? for any|next of kin|beneficiary of|donation of)',
    '(entitled to|owed|claim)~(compensation|for (the|your) accident)',
    '\\d ?mill?ion~(transfer|charity|business|donat\\w+)|(business|deal|sum) (worth|of)~mill?ion',
    '(refused a loan|previously refused|bad credit|installment (money|loan)|debt (relief|forgiveness))',
  ],
  premium_number: [
    '(090\\d{8}|070\\d{8}|087[01] ?\\d{3} ?\\d{4})',
    '\\d+p ?(/|per )?(min|msg|text|wk|pm)\\w*',
    '\\d\\.\\d\\d ?(/|per )(min|msg|text)',
    '09[01]\\d{8}|08[47]\\d{8,9}|(txt|text|send)~to (no\\W* )?[68]\\d{4}\\b[^]{0,80}(£\\d|\\d+p)',
  ],
  link_workaround: [
    'reply\\W{1,3}(with )?\\W?(y|yes|1)\\b[^]{0,60}(exit|re-?open|activate)',
    'copy~link~(safari|browser)',
  ],
  credentials: [
    '(verify|confirm|update|validate|re-?enter|re-?activate|restore|unlock|secure|complete|submit)~(identity|account|details|information|info|billing|payment method|card|password|credentials|kyc|pan|wallet|profile)',
    '(log ?in|sign ?in)~(verify|confirm|restore|avoid|unlock|cancel)',
    'kyc',
  ],
  account_threat: [
    '(account|acct|a/c|card|id|access|sim|kyc|electricity|service|membership|subscription|wallet|banking|number)~(suspend\\w*|locked|bl[o0]ck(ed)?|hold|disabled|restricted|deactivated|de-activated|frozen|terminated|limited|compromised|on hold|disconnected|closed|expired?)',
    '(suspended|locked|blocked|restricted|limited|frozen|disabled) your',
    '(unusual|suspicious|unauthori[sz]ed|unrecogni[sz]ed|fraudulent) (\\w+ )?(activity|log-?in|sign-?in|transaction|access|charge|attempt|device|payment)s?',
    'new (payee|device)',
    '(virus|malware|infected|hacked)',
    '(phone|device|security)~(breach\\w*|compr[oi]mised)|(account|subscription)~under review',
  ],
  unrecognized_activity: [
    'if (this|it|that) (was ?n.?o?t|is ?n.?o?t) (made by )?you|if not you|if you did ?n.?o?t (authori[sz]e|make|place|request)',
    'if (it|this) is ?n.?o?t (authori[sz]ed?|done|made) by you|(was ?n.?o?t|not) (made|done|authori[sz]ed) by you',
  ],
  delivery_problem: [
    '(package|parcel|shipment|delivery|item|order|goods)~(on hold|held|suspended|pending|undeliverable|(could ?n.?o?t|can.?n?o?t) be delivered|returned to|unclaimed|failed)',
    '(incomplete|incorrect|invalid|wrong|missing|insufficient|unclear) (\\w+ )?(address|house number|zip|postcode)',
    '(unable|failed|tried|attempted) to deliver|missed (your |a )?(delivery|parcel)',
    're-?deliver\\w*|(confirm|update)~address',
    '(package|parcel|delivery)~(will not ship|(been )?(stopped|lost)|awaiting (delivery|payment)|waiting (for (your )?confirmation|at our))',
    '(correct|complete) (delivery|shipping) address|(trouble|hard time) delivering',
  ],
  payment: [
    '(unpaid|outstanding|overdue|unsettled) (\\w+ ){0,2}(tolls?|fees?|fines?|balance|invoice|bill|amount|tickets?|charges?)',
    '(pay|settle)~(fees?|fine|toll|penalty|customs|duty)',
    '(shipping|delivery|customs|processing|release|handling) (fee|charge)s?',
    '(payment|renewal)~(failed|declined|unsuccessful)|unable to process~(payment|bill)',
    '(outstanding|unpaid) shipping|(confirm|complete) the (payment|settlement)|(is|be|now) overdue|(fix|renew\\w*)\\W+your\\W+bill',
  ],
  refund: [
    '(refund|rebate|reimbursement|stimulus|settlement|overpayment|benefit|relief)~(claim|pending|waiting|available|eligible|unclaimed)',
    '(claim|eligible|owed|due(?! to)|entitled|pending|unclaimed|accept)~(refund|rebate|reimbursement|payment of|funds|grant|money)',
    'overcharged',
    '(refund|rebate)[^!?]{0,40}ready to be claimed|(validate|access|deposit) your~(refund|funds)|(owe you|(tax|irs)\\W*re\\W*fund)',
    'sent you~e-?transfer',
  ],
  legal_threat: [
    'legal action|arrest warrant|warrant for|lawsuit|prosecut\\w+|enforcement|(licen[sc]e|registration|driving privileges?)~suspen\\w+|late (fees?|penalt\\w+)',
    'penalty (notice|charge)|incur a penalty|will be fined',
  ],
  disguised_words: [
    '[a-z]([.-])[a-z](\\1[a-z]){2,}',
    '(?:[a-z]+[$|#][a-z]+|[a-z]{1,3}@[a-z]+|[a-z]*(?:l!nk|cl!ck|ver!f|log!n)[a-z]*|[a-z]*(?:l0ck|acc0unt|4ccount|i0ck|b4nk)[a-z]*)(?![\\w-]*\\.\\w{2,3}\\b)',
  ],
  surprise_charge: [
    '(card|account|you)~(charged|debited)|(has been|was|will be) (charged|deducted|renewed)|(transaction|purchase|payment) attempt',
  ],
  free_offer: [
    'free (\\w+ ){0,2}(phone|mobile|handset|iphone|ipad|camera|camcorder|upgrade|gift|entry|texts?|min(ute)?s|sample|bottle|holiday|cruise|spins?|voucher|cash)',
    '(phone|mobile|handset)s?~for free|half price|voucher holder|congrat\\w+',
    '(chance to|could|to) win|compensation|(claim|get|receive)~(your|ur) (free|[$£€]\\d+)',
    '(any ?time|any networks?|double|free) (\\w+ )?mins|(no|zero) cost|for nothing|free of charge',
  ],
  sensitive_subject: [
    'your (\\w+ ){0,2}(account|a/c|billing|card|wallet|address|package|parcel|item|payments?|tax|reward|number)',
    '(online|mobile|internet) banking|secure message|(new|outgoing) (\\w+ )?(payment|transfer)|(support|relief) scheme',
    '(close )?contact (with|of) (someone|a confirmed)|test kit|(has|have) been (credited|approved)',
  ],
  call_to_action: [
    '(click|tap|press|follow|open|use)~(here|link|below)|(visit|go to|apply|claim|listen|review|check it|see (it|here|more)|view|sign ?in|log ?in|verify|confirm|update|activate|resolve|unlock)',
    '(call|contact|dial|ph|txt|text|reply)~\\d[\\d -]{3,}\\d|(call|contact) (customer|our|us)',
  ],
  urgency: [
    'urgent(ly)?|immediately|act now|right away|asap|final (notice|warning|reminder|attempt)|last (chance|warning|attempt)|(?<!no )action (is )?(required|needed)',
    '(within|in|valid) (the next )?\\d+ ?(hours?|hrs?|h)|expires? (today|tonight|soon)|to avoid|or (it|you|your \\w+) will be',
  ],
};

/** A warning such as "we will never ask you to send us your code" is not a request. */
export const NEGATION_PATTERN = /\b(never|not|don.?t|won.?t|no one|nobody)\b[^.,!?]{0,45}$/i;

export function listWordingPatterns(): { signal: SignalName; pattern: RegExp }[] {
  return Object.entries(PHRASES).map(([signal, phrases]) => ({
    signal: signal as SignalName,
    pattern: new RegExp(
      `\\b(?:${phrases.join('|').replaceAll('~', '(?:[^.!?\\n]|\\.\\d){0,45}?\\b')})\\b`,
      'gi'
    ),
  }));
}
