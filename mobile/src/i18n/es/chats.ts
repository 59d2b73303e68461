export const chats = {
  title: 'Chats',
  new: 'Nuevo',
  empty: {
    title: 'Aún no hay chats',
    description: 'Añade a un amigo por ID, teléfono o correo y salúdalo.',
    action: 'Buscar amigos',
  },
  draft: 'Borrador:',
  noMessages: 'Sin mensajes',
  typing: 'escribiendo…',
  unreadCount_one: '{{count}} mensaje sin leer',
  unreadCount_many: '{{count}} de mensajes sin leer',
  unreadCount_other: '{{count}} mensajes sin leer',
  retryAll_one: '{{count}} sin enviar. Reintentar',
  retryAll_many: '{{count}} sin enviar. Reintentar todos',
  retryAll_other: '{{count}} sin enviar. Reintentar todos',
  you: 'Tú',
  senderPrefix: '{{name}}:',
  marks: { pinned: 'Fijado', muted: 'Silenciado', unread: 'Marcado como no leído' },
  actions: {
    openMenu: 'Acciones del chat',
    pin: 'Fijar',
    unpin: 'Desfijar',
    mute: 'Silenciar',
    unmute: 'Dejar de silenciar',
    markRead: 'Marcar como leído',
    markUnread: 'Marcar como no leído',
    clear: 'Vaciar chat',
    delete: 'Eliminar chat',
  },
  options: {
    title: 'Opciones del chat',
    viewProfile: 'Ver perfil',
    search: 'Buscar en el chat',
    pin: 'Fijar arriba',
    mute: 'Silenciar notificaciones',
  },
  removal: {
    clear: {
      title: '¿Vaciar el chat?',
      description:
        'Todos los mensajes de «{{name}}» se eliminarán de todos tus dispositivos. Nadie más los perderá. Esto no se puede deshacer.',
      groupDescription:
        'Todos los mensajes de «{{name}}» se eliminarán de todos tus dispositivos. Los demás miembros los conservarán. Esto no se puede deshacer.',
      confirm: 'Vaciar',
    },
    delete: {
      title: '¿Eliminar el chat?',
      description:
        'El chat «{{name}}» y sus mensajes se eliminarán de todos tus dispositivos. Nadie más los perderá. Esto no se puede deshacer.',
      groupDescription:
        '«{{name}}» y sus mensajes se eliminarán de todos tus dispositivos. Seguirás en el grupo y el chat volverá con el próximo mensaje.',
      confirm: 'Eliminar',
    },
  },
};
