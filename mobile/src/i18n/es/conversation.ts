export const conversation = {
  message: 'Mensaje',
  send: 'Enviar',
  jumpToLatest: 'Ir al último mensaje',
  newMessages_one: '{{count}} mensaje nuevo',
  newMessages_many: '{{count}} de mensajes nuevos',
  newMessages_other: '{{count}} mensajes nuevos',
  notSent: 'No se envió. Toca para reintentar',
  olderFailed: 'No se cargaron los mensajes anteriores. Reintentar',
  tooLong: 'Un mensaje puede tener hasta {{max, number}} caracteres.',
  status: { sending: 'Enviando', sent: 'Enviado', read: 'Leído', failed: 'No enviado' },
  empty: { title: 'Aún no hay mensajes', description: 'Saluda a {{name}}.' },
};
