import type { Lexicon } from './lexicon';

// prettier-ignore
export const SPANISH: Lexicon = {
  appeals: [
    'suscríb[ae](?:te|se)', 'regístr[ae](?:te|se)', 'apúntate', '(?:síg[ua]e?|contácta|escríbe|lláma|apóya|cuénta|déja)nos', 'hazte (?:socio|socia|suscriptor)', '(?:nuestr[ao]s?|mi)(?: \\S+)? (?:newsletters?|bolet[ií]n(?:es)?)', '(?:nuestro|tenemos(?: un)?|(?:únete|sigue|súmate) (?:al|el)) canal de .{0,30}(?:telegram|whatsapp)',
    'recibe .{1,80} en tu (?:correo|email|bandeja)', '(?:exclusivo|solo) para suscriptores', 'ya eres (?:suscriptor|socio)', 'para seguir leyendo', '(?:opinión|comparte|dinos) .{0,60}en los comentarios', 'deja (?:un|tu) comentario', 'comparte este artículo',
    'enlaces? de afiliad[oa]s?', 'necesitamos tu apoyo', 'acepta(?:r)? las cookies',
  ],
  notices: ['este (?:artículo|contenido|texto) (?:fue|ha sido|se) (?:\\S+ )?(?:publicado|publicó|traducido|elaborado|patrocinado)', '^con información de', 'opiniones (?:expresadas|vertidas)', 'fines informativos', 'derechos reservados'],
  pageNotes: ['(?:haz|haga) clic en (?:la|el) (?:imagen|foto|enlace)', '^este artículo (?:fue|se) public(?:ado|ó) originalmente', 'con (?:el|nuestro) código de descuento', 'para ver este contenido'],
  profiles: ['es (?:una?|el|la) (?:\\S+ ){0,3}(?:líder|empresa|compañía|organización|asociación|proveedor)', 'con sede en'],
  pointers: ['^(?:lee|lea|mira|consulta|descubre|conoce)', 'puedes? (?:leer|consultar|ver)', 'echa un vistazo', '(?:te|le) (?:puede|podría) interesar', 'más información', 'para saber más', 'sigue leyendo'],
  requests: ['^(?:descarga|prueba|reserva|compra|solicita|contacta|recibe|visita|descubre|sigue)', 'únete', 'descárgate', 'haz clic'],
  pitches: ['(?:te|le) (?:ofrecemos|ayudamos|asesoramos)', 'podemos ayudar[tl]e', 'nuestro equipo (?:te|le|está)'],
  benefits: ['te (?:ofrece|ayuda|permite)', 'ofrecemos', 'contamos con'],
  products: ['(?:nuestr[ao]s?|mis?) (?:\\S+ )?(?:artículos?|guías?|análisis|web|blog|p[oó]dcast|app|aplicación|servicios?|tienda|canal|sección)'],
  incentives: ['gratis', 'gratuit[ao]s?', '(?:hoy|ahora) mismo', 'sin compromiso', 'descuento'],
  reader: ['te', 'tus?', 'tú', 'ti', 'usted(?:es)?'],
  publisher: ['nosotros', 'nos', 'nuestr[ao]s?'],
  continuations: ['allí', 'o', 'gracias(?! a)'],
  dependents: ['est[oa]s', 'esto', 'luego', 'pero'],
  contrasts: ['(?<=, )pero'],
  pageReferences: ['abajo', 'clic', 'enlaces?', 'newsletters?', 'suscri\\S+', 'redacción'],
  exemptions: ['dijo', 'afirm[aó]', 'explic[aó]', 'según', 'policía', 'guardia civil', 'suicidio'],
  headings: ['sobre nosotros', 'quiénes somos', 'newsletter', 'necesitas ayuda', 'por qué elegirnos'],
  conclusions: ['conclusi[oó]n(?:es)?', 'en resumen'],
  appendices: ['faq', 'preguntas frecuentes'],
  biographies: ['es (?:\\S+ ){0,3}(?:periodista|redactora?|autora?|escritora?|corresponsal|columnista|profesora?)'],
};
