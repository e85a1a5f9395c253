export interface Brand {
  /** How messages write the name. */
  namePattern: RegExp;
  /** The name as part of a domain. */
  label: string;
  /** The main one first. */
  domains: string[];
}

/** Name, then the registered domains that the company uses. A name in capitals must match its case. */
const DOMAINS_BY_NAME: Record<string, string> = {
  // Delivery
  USPS: 'usps.com',
  UPS: 'ups.com',
  FedEx: 'fedex.com',
  DHL: 'dhl.com dhl.de dhl.co.uk dhlparcel.nl dhlecommerce.co.uk',
  DPD: 'dpd.com dpd.co.uk dpd.uk dpd.ie dpd.de dpd.fr dpdlocal.co.uk',
  Evri: 'evri.com evri.link',
  'Royal Mail': 'royalmail.com ryml.me',
  'Post Office': 'postoffice.co.uk usps.com',
  Parcelforce: 'parcelforce.com',
  'Canada Post': 'canadapost-postescanada.ca canadapost.ca',
  AusPost: 'auspost.com.au mypo.st',
  'Australia Post': 'auspost.com.au mypo.st',
  'India Post': 'indiapost.gov.in',
  PostNL: 'postnl.nl',
  Correos: 'correos.es',
  Purolator: 'purolator.com',
  // Banks and payments
  Chase: 'chase.com chase.co.uk',
  'Bank of America': 'bankofamerica.com bofa.com',
  BofA: 'bankofamerica.com bofa.com',
  'Wells Fargo': 'wellsfargo.com wf.com',
  Citi: 'citi.com citibank.com',
  Citibank: 'citi.com citibank.com',
  'Capital One': 'capitalone.com capitalone.co.uk',
  'US Bank': 'usbank.com',
  PNC: 'pnc.com',
  USAA: 'usaa.com',
  Truist: 'truist.com',
  'Navy Federal': 'navyfederal.org',
  'Citizens Bank': 'citizensbank.com',
  'TD Bank': 'td.com tdbank.com',
  'American Express': 'americanexpress.com amex.co aexp.com',
  Amex: 'americanexpress.com amex.co aexp.com',
  HSBC: 'hsbc.com hsbc.co.uk hsbc.uk',
  Barclays: 'barclays.co.uk barclays.com barclaycard.co.uk',
  Lloyds: 'lloydsbank.com',
  Halifax: 'halifax.co.uk',
  NatWest: 'natwest.com',
  Santander: 'santander.co.uk santander.com santanderbank.com bancosantander.es',
  Monzo: 'monzo.com monzo.me',
  Revolut: 'revolut.com revolut.me',
  RBC: 'rbc.com rbcroyalbank.com',
  Scotiabank: 'scotiabank.com',
  Interac: 'interac.ca',
  CommBank: 'commbank.com.au',
  Westpac: 'westpac.com.au westpac.co.nz',
  ANZ: 'anz.com anz.com.au anz.co.nz',
  NAB: 'nab.com.au',
  SBI: 'sbi.co.in onlinesbi.sbi sbi.bank.in sbicard.com',
  HDFC: 'hdfcbank.com hdfcbk.io hdfc.bank.in',
  ICICI: 'icicibank.com icici.bank.in',
  Paytm: 'paytm.com paytm.me',
  BBVA: 'bbva.com bbva.es bbva.mx',
  Rabobank: 'rabobank.nl',
  PayPal: 'paypal.com paypal.me py.pl',
  Venmo: 'venmo.com',
  Zelle: 'zelle.com zellepay.com',
  'Cash App': 'cash.app',
  Coinbase: 'coinbase.com',
  Binance: 'binance.com binance.us',
  MetaMask: 'metamask.io',
  // Accounts and shops
  Amazon:
    'amazon.com amazon.co.uk amazon.de amazon.ca amazon.in amazon.fr amazon.es amazon.it amazon.co.jp amazon.com.au amzn.to amzn.com amzn.eu amzn.in a.co',
  Apple: 'apple.com apple.co icloud.com',
  iCloud: 'icloud.com apple.com',
  Google: 'google.com g.co',
  Microsoft: 'microsoft.com aka.ms live.com office.com',
  Netflix: 'netflix.com',
  Spotify: 'spotify.com spotify.link',
  Facebook: 'facebook.com fb.com fb.me',
  Instagram: 'instagram.com ig.me',
  WhatsApp: 'whatsapp.com',
  eBay: 'ebay.com ebay.co.uk ebay.us',
  Walmart: 'walmart.com w-mt.co',
  Costco: 'costco.com',
  'Home Depot': 'homedepot.com thd.co',
  'Best Buy': 'bestbuy.com bby.me',
  CVS: 'cvs.com cvs.co',
  Walgreens: 'walgreens.com wlgrn.com',
  Uber: 'uber.com ubereats.com ubr.to',
  Airbnb: 'airbnb.com abnb.me',
  // Carriers
  Verizon: 'verizon.com vzw.com verizonwireless.com',
  'AT&T': 'att.com att.net',
  'T-Mobile': 't-mobile.com t-mo.co',
  Xfinity: 'xfinity.com comcast.com',
  Vodafone: 'vodafone.co.uk vodafone.com vodafone.uk vodafone.de',
  O2: 'o2.co.uk o2.uk',
  EE: 'ee.co.uk',
  Telstra: 'telstra.com.au telstra.com',
  // Government and tolls
  IRS: 'irs.gov',
  DMV: 'usa.gov',
  HMRC: 'gov.uk',
  DVLA: 'gov.uk',
  NHS: 'nhs.uk',
  myGov: 'my.gov.au',
  CRA: 'canada.ca',
  'E-ZPass': 'e-zpassiag.com e-zpassny.com ezpassnj.com ezpassva.com paturnpike.com driveezmd.com',
  SunPass: 'sunpass.com',
  FasTrak: 'bayareafastrak.org thetollroads.com',
  Linkt: 'linkt.com.au',
};

function createBrand([name, domains]: [string, string]): Brand {
  const pattern = name.replace(/[ -]/g, '[ -]?');
  return {
    namePattern: new RegExp(`\\b${pattern}\\b`, name === name.toUpperCase() ? '' : 'i'),
    label: name.toLowerCase().replace(/[^a-z0-9]/g, ''),
    domains: domains.split(' '),
  };
}

export function listBrands(): Brand[] {
  return Object.entries(DOMAINS_BY_NAME).map(createBrand);
}
