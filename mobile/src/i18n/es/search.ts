export const search = {
  intro: {
    title: 'Busca en Tern',
    description: 'Encuentra contactos, chats, mensajes y archivos. También se busca en las traducciones.',
  },
  sections: {
    recent: 'Chats recientes',
    contacts: 'Contactos',
    chats: 'Chats',
    messages: 'Mensajes',
    files: 'Archivos',
  },
  showMore: { contacts: 'Más contactos', chats: 'Más chats', messages: 'Más mensajes', files: 'Más archivos' },
  searching: 'Buscando…',
  cacheOnly: 'Solo se muestran los mensajes guardados en este teléfono.',
  fileDetails: '{{size}} · {{chat}}',
  close: 'Cerrar búsqueda',
  position: '{{position}} de {{total}}',
  positionOfMore: '{{position}} de {{total}}+',
  olderHit: 'Resultado anterior',
  newerHit: 'Resultado más reciente',
};
