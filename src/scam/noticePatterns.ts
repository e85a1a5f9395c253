// English wording that is typical of real senders, and rare in scams.

const ROUTINE_PHRASES = [
  // Bookings
  'appointment|appt|reservation|booking|booked|prescription|rx|patient|check.in|boarding',
  'your (table|ride|driver|flight|visit|stay|receipt|class|technician|meal|question|lesson)',
  // Orders that go as planned
  '(is|are) (ready|on (its|the|their) way|out for delivery|confirmed|scheduled)',
  '(has|have|was) (been )?(shipped|delivered|dispatched|resolved|registered)',
  '(preparing|received|packed) your (order|request|application|payment)',
  'will (be delivered|arrive|be picked)',
  // Thanks, and requests for feedback
  'thanks? (you )?(so much )?for (your (recent )?(order|purchase|payment|visit|call|interest|donation)|shopping|choosing|visiting|using|calling|contacting|registering|signing up|joining|subscribing|\\w+ing with)',
  'how did we do|how was your|(your|any) feedback|(rate|about) your (recent )?experience',
  // Records with details that a stranger does not know
  '(available|avb?l|avail|current|remaining|closing)\\.? (bal|balance|limit)|bal ?:',
  'balance (is )?[a-z]{0,3}\\.? ?\\d[\\d,]*|(imps|neft) ref|rrn|tr?xn?id',
  '(upi|txn|transaction) (ref|id)|(was|is) successful|successfully (processed|activated|completed)|processed successfully',
  '(policy|plan|membership) renews|code is|is your (\\w+ ){0,3}(code|otp)',
];

/** What real notices are about. They often link through a booking or messaging service. */
export const ROUTINE_NOTICE_PATTERN = new RegExp(`\\b(${ROUTINE_PHRASES.join('|')})\\b`, 'i');

const SENDER_FORMS = [
  // "Maple Dental:" or "[Acme]"
  /^\W*[A-Z][\w&'’ .-]{1,30}:\s|^\[\w/,
  // "this is Ana from Acme"
  /\b(from|at|with|for visiting|for choosing|[Ww]elcome to) [A-Z][A-Za-z]+/,
  // "Acme Transport is hiring"
  /^([A-Z][a-z]+ [A-Z][a-z]+|[A-Z]{3,5}) (is|has) /,
  // A signature
  /(\s-|Regards,|Sincerely,|Team) ?[A-Z][A-Za-z]+( [A-Z][A-Za-z]+){0,2}\W*$/,
];

export const SENDER_PATTERN = new RegExp(SENDER_FORMS.map(form => form.source).join('|'));
