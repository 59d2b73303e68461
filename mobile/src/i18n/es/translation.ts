export const translation = {
  translate: 'Traducir',
  hide: 'Ocultar traducción',
  translating: 'Traduciendo…',
  translated: 'Traducido',
  translatedFrom: 'Traducido del {{language}}',
  alreadyInYourLanguage: 'Ya está en tu idioma',
  nothingToTranslate: 'No hay nada que traducir',
  needsConnection: 'Necesitas conexión para traducir',
  autoTranslate: 'Traducción automática',
  stopAutoTranslate: 'Dejar de traducir',
  autoTranslateOn: 'Se traducirán los mensajes en otros idiomas',
  autoTranslateOff: 'Traducción automática desactivada',
};
