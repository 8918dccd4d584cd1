import type { PhraseLanguage } from '../../phrases/buildPhrase';

/** The names of units by symbol, in the notation of `inflectNoun`. "nm" is also nautical miles, so it has none. */
// prettier-ignore
export const UNIT_NAMES: Record<PhraseLanguage, Record<string, string>> = {
  en: {
    // Length, area and volume.
    µm: 'micrometer(s)', μm: 'micrometer(s)', mm: 'millimeter(s)', cm: 'centimeter(s)',
    m: 'meter(s)', km: 'kilometer(s)', kms: 'kilometer(s)', KM: 'kilometer(s)', in: 'inch(es)', inch: 'inch(es)', ft: 'foot|feet',
    Km: 'kilometer(s)', nmi: 'nautical mile(s)', yd: 'yard(s)', yds: 'yard(s)', mi: 'mile(s)',
    'cm²': 'square centimeter(s)', 'm²': 'square meter(s)', m2: 'square meter(s)', sqm: 'square meter(s)',
    'sq m': 'square meter(s)', 'km²': 'square kilometer(s)', km2: 'square kilometer(s)',
    'sq km': 'square kilometer(s)', 'sq mi': 'square mile(s)', 'ft²': 'square foot|square feet',
    ft2: 'square foot|square feet', sqft: 'square foot|square feet', 'sq ft': 'square foot|square feet',
    'sq. ft': 'square foot|square feet', 'sq.ft': 'square foot|square feet', ha: 'hectare(s)',
    'm³': 'cubic meter(s)', m3: 'cubic meter(s)', 'cu ft': 'cubic foot|cubic feet', 'cu. ft': 'cubic foot|cubic feet',
    ml: 'milliliter(s)', mL: 'milliliter(s)', l: 'liter(s)', L: 'liter(s)', gal: 'gallon(s)', qt: 'quart(s)',
    'fl oz': 'fluid ounce(s)', 'fl. oz': 'fluid ounce(s)', tsp: 'teaspoon(s)', Tsp: 'teaspoon(s)',
    tbsp: 'tablespoon(s)', Tbsp: 'tablespoon(s)', TBSP: 'tablespoon(s)', tbs: 'tablespoon(s)', Tbs: 'tablespoon(s)',
    ltr: 'liter(s)', cl: 'centiliter(s)', dl: 'deciliter(s)', µl: 'microliter(s)', μl: 'microliter(s)', μL: 'microliter(s)',
    // Mass.
    ng: 'nanogram(s)', KG: 'kilogram(s)', Gt: 'gigatonne(s)', Lbs: 'pound(s)', LBS: 'pound(s)',
    mcg: 'microgram(s)', µg: 'microgram(s)', μg: 'microgram(s)', mg: 'milligram(s)', g: 'gram(s)', gm: 'gram(s)',
    kg: 'kilogram(s)', Kg: 'kilogram(s)', kgs: 'kilogram(s)', oz: 'ounce(s)', lb: 'pound(s)', lbs: 'pound(s)',
    // Time and speed.
    ns: 'nanosecond(s)', µs: 'microsecond(s)', μs: 'microsecond(s)', ms: 'millisecond(s)', s: 'second(s)',
    sec: 'second(s)', secs: 'second(s)', min: 'minute(s)', mins: 'minute(s)', h: 'hour(s)', hr: 'hour(s)',
    hrs: 'hour(s)', wk: 'week(s)', wks: 'week(s)', mo: 'month(s)', mos: 'month(s)', yr: 'year(s)', yrs: 'year(s)',
    yo: 'year(s) old', 'y.o': 'year(s) old', 'y/o': 'year(s) old', mph: 'mile(s) per hour', MPH: 'mile(s) per hour',
    'km/h': 'kilometer(s) per hour', kph: 'kilometer(s) per hour', kmph: 'kilometer(s) per hour',
    'm/s': 'meter(s) per second', 'm/s²': 'meter(s) per second squared', mpg: 'mile(s) per gallon',
    bpm: 'beat(s) per minute', BPM: 'beat(s) per minute', fps: 'frame(s) per second',
    kts: 'knot(s)', kn: 'knot(s)', kmh: 'kilometer(s) per hour', rpm: 'RPM', wpm: 'word(s) per minute',
    // Energy and electricity.
    W: 'watt(s)', kW: 'kilowatt(s)', MW: 'megawatt(s)', GW: 'gigawatt(s)', Wh: 'watt-hour(s)',
    kWh: 'kilowatt-hour(s)', MWh: 'megawatt-hour(s)', GWh: 'gigawatt-hour(s)', TWh: 'terawatt-hour(s)',
    V: 'volt(s)', kV: 'kilovolt(s)', mA: 'milliamp(s)', mAh: 'milliamp-hour(s)', Ah: 'amp-hour(s)', Ω: 'ohm(s)',
    hp: 'horsepower', bhp: 'brake horsepower', Nm: 'newton-meter(s)', 'lb-ft': 'pound-foot|pound-feet',
    kcal: 'kilocalorie(s)', kJ: 'kilojoule(s)', kPa: 'kilopascal(s)',
    Hz: 'hertz', kHz: 'kilohertz', MHz: 'megahertz', GHz: 'gigahertz', dB: 'decibel(s)',
    hz: 'hertz', khz: 'kilohertz', KHz: 'kilohertz', Khz: 'kilohertz', mhz: 'megahertz', Mhz: 'megahertz', ghz: 'gigahertz',
    Ghz: 'gigahertz', THz: 'terahertz', dBA: 'decibel(s)', dBa: 'decibel(s)', mW: 'milliwatt(s)',
    kw: 'kilowatt(s)', KW: 'kilowatt(s)', TW: 'terawatt(s)', kwh: 'kilowatt-hour(s)', KWh: 'kilowatt-hour(s)',
    mah: 'milliamp-hour(s)', mV: 'millivolt(s)', VAC: 'volt(s) AC', VDC: 'volt(s) DC', kΩ: 'kilohm(s)', MJ: 'megajoule(s)',
    eV: 'electronvolt(s)', GeV: 'gigaelectronvolt(s)', hPa: 'hectopascal(s)', MPa: 'megapascal(s)', GPa: 'gigapascal(s)',
    psi: 'PSI', 'ft-lb': 'foot-pound(s)', 'ft-lbs': 'foot-pound(s)', lm: 'lumen(s)',
    // Data.
    kB: 'kilobyte(s)', KB: 'kilobyte(s)', MB: 'megabyte(s)', GB: 'gigabyte(s)', TB: 'terabyte(s)',
    KiB: 'kibibyte(s)', MiB: 'mebibyte(s)', GiB: 'gibibyte(s)', kbps: 'kilobit(s) per second',
    Kbps: 'kilobit(s) per second', Mbps: 'megabit(s) per second', Gbps: 'gigabit(s) per second',
    Tbps: 'terabit(s) per second', mbps: 'megabit(s) per second', Mbit: 'megabit(s)', Gbit: 'gigabit(s)',
    gb: 'gigabyte(s)', TiB: 'tebibyte(s)', dpi: 'DPI',
    px: 'pixel(s)', MP: 'megapixel(s)', ppi: 'pixel(s) per inch',
    // Others.
    w: 'watt(s)', Pa: 'pascal(s)', FPS: 'frame(s) per second', BD: 'bedroom(s)', BR: 'bedroom(s)', BA: 'bathroom(s)',
    Bd: 'bedroom(s)', Br: 'bedroom(s)', Ba: 'bathroom(s)',
    '°': 'degree(s)', '¢': 'cent(s)', pct: 'percent', ppm: 'part(s) per million', ppb: 'part(s) per billion',
    mmHg: 'millimeter(s) of mercury', mmol: 'millimole(s)', IU: 'international unit(s)',
    'mm Hg': 'millimeter(s) of mercury', µmol: 'micromole(s)', μmol: 'micromole(s)', umol: 'micromole(s)', nmol: 'nanomole(s)',
    bpd: 'barrel(s) per day', reb: 'rebound(s)', ast: 'assist(s)', ppg: 'point(s) per game',
    apg: 'assist(s) per game', br: 'bedroom(s)', ba: 'bathroom(s)',
    pts: 'point(s)', pcs: 'piece(s)', bd: 'bedroom(s)', USD: 'US dollar(s)', EUR: 'euro(s)', GBP: 'pound(s)',
  },
  de: {
    mm: 'Millimeter', cm: 'Zentimeter', m: 'Meter', km: 'Kilometer', 'm²': 'Quadratmeter',
    m2: 'Quadratmeter', qm: 'Quadratmeter', 'km²': 'Quadratkilometer', ha: 'Hektar', 'm³': 'Kubikmeter',
    ml: 'Milliliter', cl: 'Zentiliter', l: 'Liter', EL: 'Esslöffel', TL: 'Teelöffel', Msp: 'Messerspitze(n)',
    Pck: 'Päckchen', Stk: 'Stück', mg: 'Milligramm', g: 'Gramm', kg: 'Kilogramm', t: 'Tonne(n)',
    ms: 'Millisekunde(n)', Sek: 'Sekunde(n)', min: 'Minute(n)', Min: 'Minute(n)', Std: 'Stunde(n)',
    'km/h': 'Kilometer pro Stunde', 'm/s': 'Meter pro Sekunde', 'U/min': 'Umdrehung(en) pro Minute',
    W: 'Watt', kW: 'Kilowatt', MW: 'Megawatt', GW: 'Gigawatt', Wh: 'Wattstunde(n)', kWh: 'Kilowattstunde(n)',
    MWh: 'Megawattstunde(n)', GWh: 'Gigawattstunde(n)', TWh: 'Terawattstunde(n)', V: 'Volt',
    mAh: 'Milliamperestunde(n)', Nm: 'Newtonmeter', kcal: 'Kilokalorie(n)', Hz: 'Hertz', MHz: 'Megahertz',
    GHz: 'Gigahertz', dB: 'Dezibel', MB: 'Megabyte', GB: 'Gigabyte', GByte: 'Gigabyte', TB: 'Terabyte',
    Mbit: 'Megabit', MBit: 'Megabit', Gbit: 'Gigabit', GBit: 'Gigabit', '°C': 'Grad Celsius', '° C': 'Grad Celsius',
    '°': 'Grad', EUR: 'Euro', CHF: 'Franken', USD: 'US-Dollar', ct: 'Cent', s: 'Sekunde(n)', Pkt: 'Punkt(e)',
    µm: 'Mikrometer', Km: 'Kilometer', km2: 'Quadratkilometer', m3: 'Kubikmeter', ccm: 'Kubikzentimeter', ft: 'Fuß',
    kn: 'Knoten', dl: 'Deziliter', hl: 'Hektoliter', µg: 'Mikrogramm', μg: 'Mikrogramm', gr: 'Gramm', sek: 'Sekunde(n)',
    sec: 'Sekunde(n)', kWp: 'Kilowatt-Peak', MWp: 'Megawatt-Peak', kV: 'Kilovolt', VAC: 'Volt Wechselspannung',
    mA: 'Milliampere', Ah: 'Amperestunde(n)', kJ: 'Kilojoule', hPa: 'Hektopascal', kHz: 'Kilohertz', KB: 'Kilobyte',
    kB: 'Kilobyte', KByte: 'Kilobyte', MByte: 'Megabyte', TByte: 'Terabyte', fps: 'Bild(er) pro Sekunde', Rp: 'Rappen',
    MP: 'Megapixel',
  },
  fr: {
    mm: 'millimètre(s)', cm: 'centimètre(s)', m: 'mètre(s)', km: 'kilomètre(s)', 'm²': 'mètre(s) carré(s)',
    m2: 'mètre(s) carré(s)', 'km²': 'kilomètre(s) carré(s)', ha: 'hectare(s)', ml: 'millilitre(s)',
    cl: 'centilitre(s)', mg: 'milligramme(s)', g: 'gramme(s)', kg: 'kilo(s)', min: 'minute(s)',
    'km/h': 'kilomètre(s) par heure', kWh: 'kilowattheure(s)', MW: 'mégawatt(s)', Mo: 'mégaoctet(s)',
    Go: 'gigaoctet(s)', '°C': 'degré(s) Celsius', 'M€': 'million(s) d’euros', 'Md€': 'milliard(s) d’euros',
    'k€': 'mille euros', 'K€': 'mille euros', 'Mds€': 'milliard(s) d’euros', M$: 'million(s) de dollars',
    Md$: 'milliard(s) de dollars', Mds$: 'milliard(s) de dollars', Md: 'milliard(s)', Mds: 'milliard(s)', km2: 'kilomètre(s) carré(s)',
    'm³': 'mètre(s) cube(s)', m3: 'mètre(s) cube(s)', kW: 'kilowatt(s)', GW: 'gigawatt(s)', MWh: 'mégawattheure(s)',
    TWh: 'térawattheure(s)', ch: 'cheval|chevaux', Ko: 'kilooctet(s)', To: 'téraoctet(s)', Hz: 'hertz', GHz: 'gigahertz',
    mAh: 'milliampère(s)-heure', kcal: 'kilocalorie(s)', 'c. à s': 'cuillère(s) à soupe', 'c. à c': 'cuillère(s) à café',
  },
  es: {
    mm: 'milímetro(s)', cm: 'centímetro(s)', m: 'metro(s)', km: 'kilómetro(s)', 'm²': 'metro(s) cuadrado(s)',
    m2: 'metro(s) cuadrado(s)', 'km²': 'kilómetro(s) cuadrado(s)', ml: 'mililitro(s)', mg: 'miligramo(s)',
    g: 'gramo(s)', kg: 'kilo(s)', min: 'minuto(s)', 'km/h': 'kilómetro(s) por hora', kWh: 'kilovatio(s) hora',
    MW: 'megavatio(s)', GB: 'gigabyte(s)', '°C': 'grado(s) Celsius', 'M€': 'millón de euros|millones de euros',
    km2: 'kilómetro(s) cuadrado(s)', 'm³': 'metro(s) cúbico(s)', m3: 'metro(s) cúbico(s)', hm3: 'hectómetro(s) cúbico(s)',
    gr: 'gramo(s)', kW: 'kilovatio(s)', GW: 'gigavatio(s)', MWh: 'megavatio(s) hora', CV: 'caballo(s)', MB: 'megabyte(s)',
    TB: 'terabyte(s)', Hz: 'hercio(s)', GHz: 'gigahercio(s)', mAh: 'miliamperio(s) hora', kcal: 'kilocaloría(s)',
    hs: 'hora(s)', hrs: 'hora(s)', mdp: 'millón de pesos|millones de pesos', mdd: 'millón de dólares|millones de dólares',
  },
  it: {
    mm: 'millimetro|millimetri', cm: 'centimetro|centimetri', m: 'metro|metri', km: 'chilometro|chilometri',
    'm²': 'metro quadrato|metri quadrati', mq: 'metro quadrato|metri quadrati', ml: 'millilitro|millilitri',
    mg: 'milligrammo|milligrammi', g: 'grammo|grammi', gr: 'grammo|grammi', kg: 'chilo|chili', min: 'minuto|minuti',
    'km/h': 'chilometro orario|chilometri orari', kWh: 'chilowattora', GB: 'gigabyte',
    '°C': 'grado Celsius|gradi Celsius', mln: 'milione|milioni', mld: 'miliardo|miliardi',
    'km²': 'chilometro quadrato|chilometri quadrati', kmq: 'chilometro quadrato|chilometri quadrati', 'm³': 'metro cubo|metri cubi',
    kW: 'chilowatt', MW: 'megawatt', GW: 'gigawatt', MWh: 'megawattora', CV: 'cavallo|cavalli', MB: 'megabyte', TB: 'terabyte',
    Hz: 'hertz', GHz: 'gigahertz', mAh: 'milliampereora', kcal: 'chilocaloria|chilocalorie',
  },
  pt: {
    mm: 'milímetro(s)', cm: 'centímetro(s)', m: 'metro(s)', km: 'quilômetro(s)', 'm²': 'metro(s) quadrado(s)',
    m2: 'metro(s) quadrado(s)', 'km²': 'quilômetro(s) quadrado(s)', ml: 'mililitro(s)', mg: 'miligrama(s)',
    g: 'grama(s)', kg: 'quilo(s)', min: 'minuto(s)', 'km/h': 'quilômetro(s) por hora', kWh: 'quilowatt(s)-hora',
    GB: 'gigabyte(s)', '°C': 'grau(s) Celsius', mi: 'milhão|milhões', bi: 'bilhão|bilhões', tri: 'trilhão|trilhões',
    'm³': 'metro(s) cúbico(s)', ha: 'hectare(s)', kW: 'quilowatt(s)', MW: 'megawatt(s)', GW: 'gigawatt(s)', MWh: 'megawatt(s)-hora',
    cv: 'cavalo(s)', MB: 'megabyte(s)', TB: 'terabyte(s)', Hz: 'hertz', GHz: 'gigahertz', mAh: 'miliampere(s)-hora',
    kcal: 'quilocaloria(s)',
  },
  nl: {
    mm: 'millimeter', cm: 'centimeter', m: 'meter', km: 'kilometer', 'm²': 'vierkante meter', m2: 'vierkante meter',
    'km²': 'vierkante kilometer', ml: 'milliliter', mg: 'milligram', g: 'gram', gr: 'gram', kg: 'kilo',
    el: 'eetlepel(s)', tl: 'theelepel(s)', 'km/u': 'kilometer per uur', 'km/h': 'kilometer per uur',
    kWh: 'kilowattuur', GB: 'gigabyte', '°C': 'graad Celsius|graden Celsius', mln: 'miljoen', mld: 'miljard',
    'm³': 'kubieke meter', m3: 'kubieke meter', ha: 'hectare', min: 'minuut|minuten', kW: 'kilowatt', MW: 'megawatt', GW: 'gigawatt',
    MWh: 'megawattuur', MB: 'megabyte', TB: 'terabyte', Hz: 'hertz', GHz: 'gigahertz', kcal: 'kilocalorie|kilocalorieën',
  },
};

/** The hour, the minute and the second. */
// prettier-ignore
export const DURATION_UNIT_NAMES: Record<PhraseLanguage, string[]> = {
  en: ['hour(s)', 'minute(s)', 'second(s)'], de: ['Stunde(n)', 'Minute(n)', 'Sekunde(n)'],
  fr: ['heure(s)', 'minute(s)', 'seconde(s)'], es: ['hora(s)', 'minuto(s)', 'segundo(s)'],
  it: ['ora|ore', 'minuto|minuti', 'secondo|secondi'], pt: ['hora(s)', 'minuto(s)', 'segundo(s)'],
  nl: ['uur', 'minuut|minuten', 'seconde(n)'],
};

/** What follows the slash of a rate, as in "$9/mo". A word that is its own name has no entry. */
// prettier-ignore
export const RATE_UNITS: Record<PhraseLanguage, { words: string; names: Record<string, string> }> = {
  en: {
    words: 'second minute hour day night week month quarter year annum user seat person head adult child member agent ' +
      'license device site unit share piece serving session lesson class credit click word visit game mile gallon liter ' +
      'litre barrel pound ounce ton tonne acre foot meter watt',
    names: {
      s: 'second', sec: 'second', min: 'minute', h: 'hour', hr: 'hour', d: 'day', wk: 'week', mo: 'month', mth: 'month',
      yr: 'year', g: 'gram', kg: 'kilogram', lb: 'pound', oz: 'ounce', l: 'liter', dl: 'deciliter', ml: 'milliliter',
      gal: 'gallon', bbl: 'barrel', km: 'kilometer', mi: 'mile', ft: 'foot', 'sq ft': 'square foot',
      'sq. ft': 'square foot', sqft: 'square foot', 'm²': 'square meter', m2: 'square meter', 'm³': 'cubic meter',
      'cm³': 'cubic centimeter', kwh: 'kilowatt-hour', mwh: 'megawatt-hour', gb: 'gigabyte', tb: 'terabyte', w: 'watt',
    },
  },
  de: {
    words: 'Sekunde Minute Stunde Tag Nacht Woche Monat Jahr Person Kopf Stück Liter Tonne Quadratmeter',
    names: {
      s: 'Sekunde', min: 'Minute', h: 'Stunde', std: 'Stunde', kg: 'Kilogramm', l: 'Liter', km: 'Kilometer',
      'm²': 'Quadratmeter', m2: 'Quadratmeter', qm: 'Quadratmeter', 'm³': 'Kubikmeter', 'cm³': 'Kubikzentimeter',
      kwh: 'Kilowattstunde',
    },
  },
  fr: { words: 'heure jour nuit semaine mois an personne', names: { h: 'heure', kg: 'kilo', 'm²': 'mètre carré' } },
  es: { words: 'hora día noche semana mes año persona', names: { h: 'hora', kg: 'kilo', 'm²': 'metro cuadrado' } },
  it: { words: 'ora giorno notte settimana mese anno persona', names: { h: 'ora', kg: 'chilo', mq: 'metro quadrato' } },
  pt: { words: 'hora dia noite semana mês ano pessoa', names: { h: 'hora', kg: 'quilo', 'm²': 'metro quadrado' } },
  nl: { words: 'uur dag nacht week maand jaar persoon', names: { u: 'uur', kg: 'kilo', 'm²': 'vierkante meter' } },
};
