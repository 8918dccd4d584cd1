import { memoize } from 'es-toolkit/function';

/**
 * Frequent first words of a sentence, by ISO 639 code. None is also a common name or, in German, a
 * noun, so their capital shows that a sentence starts.
 */
const OPENING_WORDS: Record<string, string | undefined> = {
  cs: 'Ale Do Je Jeho Když Na Nyní Od Po Podle Pokud Pro Ten Tento To Ve Za',
  da: 'Da De Den Der Det Du Efter En Et Han Her Hun Hvad Hvis Ifølge Jeg Men Nu Når Og På Så Vi',
  de:
    'Ab Aber Alle Allerdings Als Also Am An Anschließend Auch Auf Aus Außerdem Bei Beide Beim Bereits ' +
    'Besonders Bis Bisher Da Dabei Dadurch Dafür Daher Damals Damit Danach Dann Darauf Darin Darum ' +
    'Darüber Das Dass Davon Dazu Dem Demnach Den Denn Dennoch Der Derzeit Deshalb Die Dies Diese Diesen ' +
    'Dieser Dieses Doch Dort Du Durch Ein Eine Einen Einige Er Erst Es Etwa Für Gegen Gleichzeitig Heute ' +
    'Hier Hinzu Ich Ihr Ihre Im In Insgesamt Inzwischen Ist Jede Jeder Jedoch Jetzt Kein Keine Laut Man ' +
    'Mehr Mein Meine Mit Nach Nachdem Natürlich Neben Nicht Noch Nun Nur Ob Obwohl Oder Ohne Schon ' +
    'Schließlich Sein Seine Seit Seitdem Sie So Somit Später Trotz Trotzdem Um Und Unser Unsere Unter Viele ' +
    'Vom Von Vor Warum Was Weil Weitere Wenn Wer Wie Wir Wo Während Zu Zudem Zuletzt Zum Zunächst Zur ' +
    'Zusammen Zuvor Zwar Zwischen Über',
  en:
    'A About According Across Add After Again All Along Already Also Although Among An And Another Any ' +
    'Are Around As At Because Before Besides Between Both But By Could Despite Did Does Don’t During ' +
    'Each Earlier Either Even Every Everyone Everything Few Following For From Furthermore Given Had Has ' +
    'Have Having He Her Here His How However I If In Indeed Instead Is It Its Just Last Lastly Later Let Like ' +
    'Many Maybe Meanwhile More Moreover Most Much My Neither Nevertheless No Nobody None Nor Not Nothing ' +
    'Now Of Often On Once One Only Or Other Others Otherwise Our Over Overall Perhaps Please Plus Rather ' +
    'Several She Should Since So Some Sometimes Soon Still Such Thanks That The Their Then There ' +
    'Therefore These They This Those Though Through Thus To Together Under Unless Unlike Until Use Using ' +
    'Was We Were What When Where Whether Which While Who Why With Within Without Would Yes Yet You Your',
  es:
    'Además Ahora Al Aquí Así Aunque Como Con Cuando Desde Después Durante El Ella En Entre Es Esa Ese ' +
    'Eso Esta Estas Este Esto Estos Hay La Las Lo Los Mientras No Para Pero Por Se Según Si Sin Su Sus ' +
    'También Tras Un Una Y Ya Él',
  fi: 'Hän He Ja Jos Kun Lisäksi Mutta Myös Nyt Se Sen Tämä',
  fr:
    'Ainsi Alors Après Au Aujourd’hui Avec C’est Car Ce Cela Cependant Ces Cet Cette Comme Dans Depuis ' +
    'Des Elle Elles En Enfin Et Il Ils Je La Le Les Lors Mais Nous On Or Par Pour Puis Quand Sa Selon ' +
    'Ses Si Son Sur Tous Tout Toutes Un Une Vous À',
  it: 'Anche Come Con Dopo Gli Il In Inoltre La Le Lo Ma Nel Nella Non Ora Per Poi Quando Quindi Questa Questo Se Secondo Si Sono Tra Un Una È',
  nl: 'Als Bij Daar Daarna Daarom Dat Deze Die Dit Een En Er Het Hij Ik In Je Maar Met Na Nu Om Ook Op Toch Toen Volgens Voor Wat We Wij Ze Zij Zo',
  no: 'Da De Den Der Det Dette Du En Et Etter Han Her Hun Hva Hvis Ifølge Jeg Men Nå Når Og På Så Vi',
  pl: 'A Ale Co Czy Dlatego Do Dodatkowo Jak Jednak Jego Jest Jeśli Na Nie Od Po Przez Ta Tak Te Ten Teraz To W Według Z Za',
  pt: 'A Agora Ainda Além Ao Após As Com Como Depois Ela Ele Em Essa Esse Esta Este Isso Já Mas Na No Não O Os Para Por Quando Se Segundo Também Um Uma É',
  ru: 'А В Для Если И Из Как Когда Мы На Но Однако Он Она Они По После При С Так Также Это Я',
  sv: 'De Den Det Detta Du Efter En Enligt Ett För Han Hon Här Jag Men Nu När Och Om På Så Vi',
  tr: 'Ama Ancak Ayrıca Bir Bu Bunun Daha Her O Çünkü',
  uk: 'А Але В Вона Вони Він Для З За Ми На Також У Це Я Як І',
};

/** A full stop after the word would make it an initial. */
const FIRST_WORD_PATTERN = /^([A-ZÀ-ӿ][a-zß-ӿ]*)(?:['’]([a-z]+))?[ ,]/;
/** An adverb or a participle, as in "Similarly, they" and "Inspired by". */
const ENGLISH_MODIFIER_PATTERN =
  /^[A-Z][a-z]{2,}(?:(?:ab|al|ant|ar|ate|ent|ful|ing|ive|ous)ly,? |[a-z]{2}ed (?:by|in|on|to|with) )/;

const getOpeningWords = memoize(
  (languageCode: string) => new Set(OPENING_WORDS[languageCode]?.split(' ')),
);

/** Whether the first word of `text` has a capital only because it starts a sentence. */
export function startsWithOpeningWord(text: string, languageCode: string): boolean {
  const [, word = '', suffix = ''] = FIRST_WORD_PATTERN.exec(text) ?? [];
  const words = getOpeningWords(languageCode);
  return (
    words.has(word) ||
    words.has(`${word}’${suffix}`) ||
    (languageCode === 'en' && ENGLISH_MODIFIER_PATTERN.test(text))
  );
}
