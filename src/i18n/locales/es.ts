import type { Catalogue } from '../catalogue';

export const es: Catalogue = {
  common: {
    appName: 'PageFerry',
    back: 'Atrás',
    backToScan: 'Volver a escanear',
    cancel: 'Cancelar',
    clear: 'Borrar',
    close: 'Cerrar',
    delete: 'Eliminar',
    rename: 'Renombrar',
    retry: 'Reintentar',
    save: 'Guardar',
    share: 'Compartir',
    tryAgain: 'Volver a intentar',
    saveFailed: 'No se pudo guardar el cambio. Libera espacio y vuelve a intentarlo.',
    documentCount_one: '{{count, number}} documento',
    documentCount_other: '{{count, number}} documentos',
    pageCount_one: '{{count, number}} página',
    pageCount_other: '{{count, number}} páginas',
    pdfCount_one: '{{count, number}} PDF',
    pdfCount_other: '{{count, number}} PDF',
    position: '{{position, number}} de {{total, number}}',
    today: 'Hoy, {{time}}',
    yesterday: 'Ayer, {{time}}',
    dateAndTime: '{{date}}, {{time}}',
    storageUnreadable: {
      title: 'No se pudieron abrir tus escaneos',
      message:
        'No se ha borrado nada. Vuelve a intentarlo y, si sigue fallando, reinicia el teléfono.',
    },
    unexpectedError: {
      title: 'Algo salió mal',
      message: 'Tus escaneos están a salvo. Reinicia para seguir donde lo dejaste.',
      restart: 'Reiniciar',
    },
    unknownRoute: {
      title: 'Aquí no hay nada',
      message: 'Ese enlace no lleva a ninguna pantalla de PageFerry.',
    },
  },
  scan: {
    tagline: 'Todo se queda en tu teléfono',
    badge: {
      unit_one: 'documento',
      unit_other: 'documentos',
      empty: 'Aún no hay nada que compartir',
      totalSize: '{{size}} en total',
      label_one: 'Compartir {{count, number}} documento',
      label_other: 'Compartir {{count, number}} documentos',
    },
    firstLaunch: {
      title: 'Fotografía un documento',
      message: 'Será un PDF con texto que podrás descargar desde cualquier navegador de tu wifi.',
    },
    takePhoto: 'Hacer una foto',
    scanStack: 'Escanear varias',
    import: 'Importar',
    latest: 'Recientes',
    seeAll: 'Ver todo',
    addPageTo: 'Añadir página a {{title}}',
    pdfSaved: 'PDF guardado',
    stage: { recognizing: 'Reconociendo texto…', creatingPdf: 'Creando PDF…' },
    savedWithoutText: {
      title: 'Guardado sin texto',
      message:
        'No se puede buscar en una página de {{title}}. Ábrelo para reintentar, girarla o repetir la foto.',
      open: 'Abrir',
    },
    failure: {
      title_one: '{{count, number}} foto no se guardó como PDF',
      title_other: '{{count, number}} fotos no se guardaron como PDF',
      unreadableImage: 'El archivo está vacío, dañado o no es una imagen.',
      saveFailed: 'Puede que no quede espacio. Libera un poco y reintenta.',
      batchFull: 'El lote está lleno. Comparte y borra documentos, y reintenta.',
      interrupted: 'La app se cerró varias veces antes de terminar.',
      discard: 'Descartar',
      discardTitle_one: '¿Descartar {{count, number}} foto?',
      discardTitle_other: '¿Descartar {{count, number}} fotos?',
      discardMessage: 'Tendrás que volver a escanear el papel.',
    },
    grouping: {
      title: '¿Cómo quieres guardar estas páginas?',
      onePdf: 'Un solo PDF',
      onePdfHint: 'Para un contrato, una carta o un informe',
      pdfPerPage: 'Un PDF por página',
      pdfPerPageHint: 'Para recibos, facturas u hojas sueltas',
    },
    blocker: {
      cameraDenied: {
        title: 'Sin acceso a la cámara',
        message:
          'PageFerry necesita la cámara para fotografiar tus documentos. Permite el acceso en los ajustes del sistema.',
      },
      cameraUnavailable: {
        title: 'No se pudo abrir la cámara',
        message:
          'Puede que otra app la esté usando o que no haya app de cámara. También puedes importar fotos.',
      },
      scannerUnavailable: {
        title: 'El escáner no está disponible',
        message:
          'Este dispositivo no pudo iniciarlo. Puedes fotografiar cada página con la cámara.',
      },
      photoPickerUnavailable: {
        title: 'No se pudieron abrir tus fotos',
        message: 'Si están en la nube, descárgalas primero. También puedes usar la cámara.',
      },
      storageAlmostFull: {
        title: 'Almacenamiento casi lleno',
        message:
          'Para escanear hacen falta al menos {{size}} libres. Elimina documentos u otros archivos y vuelve a intentarlo.',
      },
      batchFull: {
        title: 'El lote está lleno',
        message:
          'En un lote caben {{maxBatchPages, number}} páginas. Compártelo y vacíalo para seguir.',
      },
      documentFull: {
        title: 'Este documento está lleno',
        message: 'En un documento caben {{maxDocumentPages, number}} páginas. Sigue en uno nuevo.',
      },
      openSettings: 'Abrir ajustes',
      openBatch: 'Abrir el lote',
      newDocument: 'Nuevo documento',
    },
  },
  batch: {
    title: 'Lote',
    matchCount_one: '{{matchCount, number}} de {{count, number}} documento',
    matchCount_other: '{{matchCount, number}} de {{count, number}} documentos',
    search: 'Buscar en títulos y texto',
    clearSearch: 'Borrar búsqueda',
    status: {
      pending: 'Reconociendo texto…',
      done: 'Con texto',
      failed: 'Sin texto',
      partial: 'Texto parcial',
      sent: 'Enviado',
    },
    rowActions: 'Acciones para {{title}}',
    empty: {
      title: 'Aún no hay escaneos',
      message: 'Los documentos que fotografíes aparecerán aquí, listos para buscar y compartir.',
    },
    noMatches: {
      title: 'Sin resultados',
      message: 'Ningún título ni texto reconocido contiene «{{query}}».',
      showAll: 'Ver todos los documentos',
    },
    clear: { action: 'Vaciar el lote', title: '¿Vaciar el lote?' },
    delete: {
      title: '¿Eliminar «{{title}}»?',
      selectionTitle: '¿Eliminar la selección?',
      message_one: 'Se borrará {{count, number}} documento del teléfono para siempre.',
      message_other: 'Se borrarán {{count, number}} documentos del teléfono para siempre.',
      unsent_one: '{{count, number}} aún no se ha enviado',
      unsent_other: '{{count, number}} aún no se han enviado',
    },
    rename: {
      title: 'Renombrar documento',
      label: 'Título',
      suggestions: 'Sugerencias',
      empty: 'Escribe un título.',
      tooLong: 'Usa {{maxLength}} caracteres como máximo.',
    },
    selection: {
      start: 'Seleccionar',
      finish: 'Listo',
      selectAll: 'Seleccionar todo',
      selectNone: 'Quitar selección',
      title_one: '{{count, number}} seleccionado',
      title_other: '{{count, number}} seleccionados',
      hint: 'Toca para seleccionar',
    },
    merge: {
      action: 'Unir',
      title: '¿Unir en un solo PDF?',
      message:
        'Las {{pageCount, number}} páginas irán a «{{title}}» en el orden en que se escanearon.',
      tooManyPages:
        'En un documento caben {{maxPages, number}} páginas y estos suman {{pageCount, number}}. Selecciona menos.',
    },
    names: {
      action: 'Sugerir nombres',
      reading: 'Leyendo encabezados y fechas…',
      applying: 'Renombrando…',
      summary:
        'Hay nombre para {{foundCount, number}} de {{total, number}}. Los títulos que escribiste no cambian.',
      apply_one: 'Aplicar {{count, number}} nombre',
      apply_other: 'Aplicar {{count, number}} nombres',
      none: {
        title: 'No hay sugerencias',
        message: 'Estos documentos ya tienen nombre o no tienen un encabezado claro.',
      },
    },
  },
  document: {
    renameLabel: 'Renombrar {{title}}',
    deleteDocument: 'Eliminar documento',
    pageLabel: 'Página {{position, number}} de {{total, number}}',
    text: {
      title: 'Texto',
      titleWithPage: 'Texto · pág. {{position, number}} de {{total, number}}',
      copy: 'Copiar texto',
      copyAll: 'Copiar el texto del documento',
      copied: 'Texto copiado',
      expand: 'Mostrar más texto',
      collapse: 'Mostrar la página',
      failed:
        'La página está guardada, pero no admite búsquedas. Reintenta, o prueba Girar o Idioma.',
      stillEmpty: 'Esta vez no se encontró texto.',
    },
    addPage: 'Añadir página',
    addingPage: 'Añadiendo página…',
    rotate: 'Girar',
    more: 'Más',
    language: {
      action: 'Idioma',
      title: 'Reconocer el texto de nuevo',
      message: 'Si el texto no es correcto, elige la escritura del documento.',
    },
    reorder: {
      action: 'Ordenar',
      title: 'Ordenar páginas',
      hint: 'Toca una página y muévela con las flechas.',
      first: 'Mover al principio',
      earlier: 'Mover antes',
      later: 'Mover después',
      last: 'Mover al final',
    },
    retake: 'Repetir esta página',
    split: {
      action: 'Dividir desde esta página',
      hint: 'Esta página y las siguientes formarán un documento nuevo',
      done: 'Las páginas ya son un documento nuevo del lote.',
    },
    deletePage: {
      action: 'Eliminar esta página',
      title: '¿Eliminar la página {{position, number}}?',
      message: 'La página se quitará del documento para siempre.',
    },
    notFound: {
      title: 'Documento no encontrado',
      message: 'Se eliminó o se unió a otro documento.',
    },
  },
  share: {
    title: 'Compartir',
    live: 'Activo',
    stop: 'Detener',
    address: {
      hint: 'Escribe esta dirección en un navegador',
      copy: 'Copiar dirección',
      copied: 'Dirección copiada',
      qrCode: 'Código QR de la dirección',
    },
    keepOpen: {
      title: 'Mantén abierta esta pantalla',
      message: 'Cualquiera en esta wifi puede descargar ahora.',
    },
    help: {
      title: '¿No se abre la página?',
      sameNetwork: 'Conecta ambos dispositivos a la misma red wifi.',
      guestNetwork: 'Las redes públicas y de invitados suelen aislar los dispositivos.',
      vpn: 'Desactiva la VPN en ambos dispositivos.',
      scheme: 'Escribe la dirección completa, empezando por http://',
    },
    activity: {
      title: 'Actividad',
      waiting: 'Esperando a un navegador…',
      pageOpened: 'Página abierta por {{clientIp}}',
      started: 'Descarga al {{percent}} %',
      complete: 'Descarga completa',
      aborted: 'Descarga interrumpida',
      sizeProgress: '{{sent}} de {{total}}',
    },
    complete: {
      title: 'Transferencia completa.',
      confirm: '¿Borrar estos documentos del teléfono?',
      downloadedBy_one: '{{clientIp}} descargó {{count, number}} documento',
      downloadedBy_other: '{{clientIp}} descargó {{count, number}} documentos',
      countdown_one: 'Estos documentos se borrarán del teléfono en {{count, number}} segundo.',
      countdown_other: 'Estos documentos se borrarán del teléfono en {{count, number}} segundos.',
      failed: 'No se pudieron borrar los documentos; siguen en el teléfono.',
      keep: 'Conservar',
    },
    checkingNetwork: {
      title: 'Comprobando la wifi…',
      message: 'Tus documentos solo viajan por tu propia red.',
    },
    preparing: {
      title: 'Preparando el zip…',
      message: 'La dirección aparecerá en cuanto esté listo.',
    },
    paused: {
      title: 'Uso compartido en pausa',
      message: 'Seguirá en la misma dirección cuando vuelvas a la app.',
    },
    noWifi: {
      title: 'Conéctate a una red wifi para compartir',
      message: 'Tu teléfono y el otro dispositivo deben estar en la misma red.',
    },
    empty: { title: 'Nada que compartir', message: 'Primero fotografía un documento.' },
    noPort: {
      title: 'No se pudo abrir un puerto',
      message:
        'Otras apps usan este puerto y los siguientes. Vuelve a intentarlo o elige otro en Ajustes.',
      changePort: 'Cambiar puerto',
    },
    noSpace: {
      title: 'No hay espacio para el zip',
      message:
        'El zip necesita {{required}}. Libera {{missing}} más o comparte menos documentos cada vez.',
    },
    tooLarge: {
      title: 'Demasiado para un zip',
      message: 'En un zip caben hasta 4 GB. Comparte los documentos en grupos más pequeños.',
    },
    zipFailed: {
      title: 'No se pudo crear el zip',
      message: 'No se ha borrado nada. Vuelve a intentarlo o comparte menos documentos cada vez.',
    },
    serverCrashed: {
      title: 'Se dejó de compartir inesperadamente',
      message: 'Tus documentos siguen en el teléfono.',
    },
    chooseDocuments: 'Elegir documentos',
  },
  settings: {
    title: 'Ajustes',
    sections: { scanning: 'Escaneo', sharing: 'Compartir', app: 'App' },
    appliesToNewScans: 'Se aplica a los nuevos escaneos.',
    ocrScript: {
      title: 'Idioma del texto',
      auto: { label: 'Automático', hint: 'Parte de los idiomas del teléfono' },
      latin: { label: 'Latino', hint: 'Español, English, Deutsch, Polski…' },
      chinese: { label: 'Chino', hint: '中文' },
      japanese: { label: 'Japonés', hint: '日本語' },
      korean: { label: 'Coreano', hint: '한국어' },
      devanagari: { label: 'Devanagari', hint: 'हिन्दी, मराठी, नेपाली' },
    },
    scanQuality: {
      title: 'Calidad de escaneo',
      compact: { label: 'Compacta', hint: 'Archivos mínimos, ideales para el correo' },
      standard: { label: 'Estándar', hint: 'Texto nítido, unos 200 ppp en A4' },
      high: { label: 'Alta', hint: 'Para letra pequeña e imágenes' },
    },
    paperSize: {
      title: 'Tamaño de papel',
      a4: { label: 'A4', hint: '210 × 297 mm' },
      letter: { label: 'Carta', hint: '216 × 279 mm' },
    },
    port: {
      title: 'Puerto',
      message: 'El número al final de la dirección. Si está ocupado, se usa el siguiente libre.',
      label: 'Número de puerto',
      invalid: 'Escribe un número entre {{minPort}} y {{maxPort}}.',
    },
    autoClear: {
      title: 'Borrar tras la descarga',
      offHint: 'Si no, la app pregunta cada vez',
      onHint: 'Tras una cuenta atrás que puedes cancelar',
    },
    appearance: { title: 'Aspecto', system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
    language: { title: 'Idioma de la app', system: 'Sistema' },
    report: {
      title: 'Informar de un problema',
      subject: 'Informe de problema de PageFerry',
      body: '¿Qué ha pasado?\n\n\n\nVersión de la app: {{appVersion}}\nDispositivo: {{modelName}}, {{systemVersion}}',
      noMailTitle: 'No hay app de correo',
      noMailMessage: 'Escríbenos a esta dirección desde cualquier dispositivo.',
    },
  },
  about: {
    title: 'Acerca de',
    version: 'Versión {{appVersion}}',
    privacy: {
      title: 'Privacidad',
      onDevice: {
        title: 'Tus escaneos se quedan en este teléfono',
        message:
          'No hay cuenta ni nube. Los escaneos no van a la galería ni a las copias de seguridad, así que compártelos antes de cambiar de teléfono o desinstalar la app.',
      },
      sharing: {
        title: 'Solo salen mediante Compartir',
        message:
          'Mientras Compartir está abierto, cualquiera en la misma wifi puede descargarlos. La conexión no está cifrada: usa una red de confianza.',
      },
      mlKit: {
        title: 'El texto se reconoce en el teléfono',
        message:
          'PageFerry usa la biblioteca ML Kit de Google, que envía métricas de uso a Google, pero nunca tus imágenes ni tu texto. En Android, «Escanear varias» funciona con los Servicios de Google Play, que lo descargan la primera vez.',
      },
    },
    licences: {
      title: 'Licencias de código abierto',
      packageCount_one: '{{count, number}} paquete',
      packageCount_other: '{{count, number}} paquetes',
    },
  },
  receiver: {
    title: 'Escaneos, {{date}}',
    zipHint: 'Directo desde el teléfono, por tu wifi',
    downloadAll: 'Descargar todo (zip)',
    filesHeading_one: 'O solo el PDF',
    filesHeading_other: 'O de uno en uno',
    keepOpenTitle: 'Mantén PageFerry abierto en el teléfono',
    keepOpenBody: 'Los enlaces funcionan mientras se muestra la pantalla Compartir.',
    browserWarningTitle: 'Si el navegador pregunta, elige Conservar',
    browserWarningBody: 'Los archivos van por HTTP sin cifrar y no salen de tu red.',
    notFoundTitle: 'Página no encontrada',
    notFoundHeading: 'No hay nada en esta dirección',
    notFoundBody: 'Puede que la dirección esté mal escrita o que el documento ya no se comparta.',
    showDocuments: 'Ver documentos compartidos',
  },
  permissions: {
    camera: 'PageFerry usa la cámara para fotografiar tus documentos y convertirlos en PDF.',
    localNetwork:
      'PageFerry permite que un navegador de tu red wifi descargue los PDF que compartes.',
  },
};
