function splitWords(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const SHORTENER_DOMAINS = splitWords(`
  bit.ly tinyurl.com t.co goo.gl ow.ly is.gd v.gd cutt.ly rb.gy t.ly tiny.cc shorturl.at rebrand.ly
  s.id bit.do qrco.de lnkd.in buff.ly tiny.one u.to did.li urlz.fr shrtco.de linktr.ee forms.gle`);

export const MESSENGER_DOMAINS = splitWords(
  'wa.me wa.link t.me telegram.me line.me chat.whatsapp.com api.whatsapp.com'
);

/** Cheap endings with a high share of abuse. */
export const THROWAWAY_SUFFIXES = splitWords(`
  top xyz icu vip cyou cfd sbs bond buzz click rest monster quest xin win bid loan work tk ml ga cf gq
  pw cc ws su ru cn lol mom fun live life site online website space club info support help world today
  digital ink wang ren autos beauty hair skin lat cam uno pics best services`);

/** Free hosts that the public suffix list does not mark as such. */
export const FREE_HOST_DOMAINS = splitWords(
  'weebly.com wixsite.com 000webhostapp.com godaddysites.com ngrok.io glitch.me'
);

/** Services that open an app, and give each company a subdomain. */
export const APP_LINK_DOMAINS = splitWords('app.link onelink.me smart.link attn.tv');

/** Endings that make a bare word such as "example.com" a link. With others it is more often a typo. */
export const COMMON_SUFFIXES = splitWords(
  'com net org gov edu biz io co uk ca au de fr nl ly app shop store link example'
);

/** Services that many unrelated senders link to, and that cannot host a login form of their own. */
export const SERVICE_DOMAINS = splitWords(`
  youtube.com youtu.be wikipedia.org zoom.us calendly.com opentable.com resy.com narvar.com aftership.com
  shop.app doordash.com lyft.com instacart.com ticketmaster.com eventbrite.com zocdoc.com mychart.com
  squareup.com stripe.com toasttab.com yelp.com reddit.com x.com tiktok.com linkedin.com github.com
  bbc.com bbc.co.uk cnn.com nytimes.com theguardian.com reuters.com apnews.com npr.org espn.com imdb.com
  weather.com target.com etsy.com ikea.com booking.com expedia.com tripadvisor.com discover.com
  grubhub.com deliveroo.co.uk swiggy.com zomato.com flipkart.com jio.com airtel.in snapchat.com`);

export const BAIT_WORD_PATTERN =
  /secur|verif|log-?[io]n|sign-?in|auth|account|acct|update|confirm|unlock|restor|recover|redeliver|re-?schedul|parcel|package|refund|rebate|claim|reward|prize|bonus|toll|billing|payee|alert|helpdesk|suspend|kyc|wallet|gov/;
