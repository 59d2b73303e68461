export const notifications = {
  channels: { messages: 'Mensajes', calls: 'Llamadas', silent: 'Sin sonido' },
  newMessage: 'Nuevo mensaje',
  groupMessage: '{{name}}: {{text}}',
  addedToGroup: '{{name}} te añadió al grupo',
  friendRequest: 'Te envió una solicitud de amistad',
  newFriendRequest: 'Nueva solicitud de amistad',
  permission: {
    undetermined: { title: 'No te pierdas nada', description: 'Deja que Tern te avise.', action: 'Activar' },
    denied: {
      title: 'Notificaciones desactivadas',
      description: 'Permítelas para Tern en este teléfono.',
      action: 'Abrir Ajustes',
    },
    dismiss: 'Ahora no',
  },
};
