export const account = {
  edit: 'Editar perfil',
  name: 'Nombre',
  id: 'ID',
  idNote: 'Tus amigos pueden encontrarte por tu ID. Tócalo para copiarlo.',
  signIn: 'Inicio de sesión',
  signInNote: 'Nadie más ve tu número de teléfono ni tu correo.',
  add: 'Añadir',
  verified: 'Verificado',
  currentPassword: 'Contraseña actual',
  useCode: 'Usar un código',
  usePassword: 'Usar mi contraseña',
  codeHint: 'Enviaremos un código a esta dirección de tu cuenta.',
  sendCode: 'Enviar código',
  picture: { avatar: 'Cambiar foto', cover: 'Cambiar portada', saving: 'Guardando la imagen' },
  changeAddress: {
    email: {
      title: 'Tu correo electrónico',
      description:
        'Escribe el correo con el que quieres iniciar sesión. Enviaremos un código para comprobar que es tuyo.',
    },
    phone: {
      title: 'Tu número de teléfono',
      description:
        'Escribe el número con el que quieres iniciar sesión. Enviaremos un código para comprobar que es tuyo.',
    },
    done: 'Guardado. Ya puedes usarlo para iniciar sesión.',
  },
  changePassword: {
    title: 'Cambia tu contraseña',
    description: 'Se cerrará la sesión en tus otros dispositivos.',
    action: 'Cambiar contraseña',
    done: 'Contraseña cambiada',
  },
  deleteAccount: {
    title: 'Elimina tu cuenta',
    description: 'Esto no se puede deshacer.',
    profileWarning:
      'Se eliminarán tu perfil, tus amigos, tus momentos y tus Mensajes guardados, y saldrás de todos los grupos.',
    devicesWarning: 'Se cerrará la sesión en todos tus dispositivos y se eliminarán los archivos enviados entre ellos.',
    messagesWarning: 'Los mensajes que enviaste seguirán en los chats de los demás, como de «Usuario eliminado».',
    action: 'Eliminar cuenta',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirmDescription: 'Perderás tus chats, amigos y momentos para siempre.',
    done: 'Se eliminó tu cuenta',
  },
};
