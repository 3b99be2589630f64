import type { Catalogue } from '../catalogue';

export const fr: Catalogue = {
  common: {
    appName: 'PageFerry',
    back: 'Retour',
    backToScan: 'Retour au scan',
    cancel: 'Annuler',
    clear: 'Effacer',
    close: 'Fermer',
    delete: 'Supprimer',
    rename: 'Renommer',
    retry: 'Relancer',
    save: 'Enregistrer',
    share: 'Partager',
    tryAgain: 'Réessayer',
    saveFailed: 'La modification n’a pas été enregistrée. Libérez de l’espace, puis réessayez.',
    documentCount_one: '{{count, number}} document',
    documentCount_other: '{{count, number}} documents',
    pageCount_one: '{{count, number}} page',
    pageCount_other: '{{count, number}} pages',
    pdfCount_one: '{{count, number}} PDF',
    pdfCount_other: '{{count, number}} PDF',
    position: '{{position, number}} sur {{total, number}}',
    today: 'Aujourd’hui, {{time}}',
    yesterday: 'Hier, {{time}}',
    dateAndTime: '{{date}}, {{time}}',
    storageUnreadable: {
      title: 'Impossible d’ouvrir vos scans',
      message: 'Rien n’a été supprimé. Réessayez et, si cela persiste, redémarrez le téléphone.',
    },
    unexpectedError: {
      title: 'Un problème est survenu',
      message: 'Vos scans sont intacts. Redémarrez pour reprendre où vous en étiez.',
      restart: 'Redémarrer',
    },
    unknownRoute: {
      title: 'Il n’y a rien ici',
      message: 'Ce lien ne mène à aucun écran de PageFerry.',
    },
  },
  scan: {
    tagline: 'Tout reste sur votre téléphone',
    badge: {
      unit_one: 'document',
      unit_other: 'documents',
      empty: 'Rien à partager pour l’instant',
      totalSize: '{{size}} au total',
      label_one: 'Partager {{count, number}} document',
      label_other: 'Partager {{count, number}} documents',
    },
    firstLaunch: {
      title: 'Photographiez un document',
      message: 'Il devient un PDF avec texte, à télécharger depuis tout navigateur de votre Wi-Fi.',
    },
    takePhoto: 'Prendre une photo',
    scanStack: 'Scan en série',
    import: 'Importer',
    latest: 'Récents',
    seeAll: 'Tout voir',
    addPageTo: 'Ajouter une page à {{title}}',
    pdfSaved: 'PDF enregistré',
    stage: { recognizing: 'Lecture du texte…', creatingPdf: 'Création du PDF…' },
    savedWithoutText: {
      title: 'Enregistré sans texte',
      message:
        'La recherche est impossible dans une page de {{title}}. Ouvrez-le pour relancer la lecture, pivoter ou reprendre la page.',
      open: 'Ouvrir',
    },
    failure: {
      title_one: '{{count, number}} photo n’a pas été enregistrée en PDF',
      title_other: '{{count, number}} photos n’ont pas été enregistrées en PDF',
      unreadableImage: 'Le fichier est vide, endommagé ou n’est pas une image.',
      saveFailed: 'Le stockage est peut-être plein. Libérez de l’espace, puis relancez.',
      batchFull: 'Le lot est plein. Partagez et effacez des documents, puis relancez.',
      interrupted: 'L’app s’est fermée plusieurs fois avant d’avoir terminé.',
      discard: 'Abandonner',
      discardTitle_one: 'Abandonner {{count, number}} photo\u00A0?',
      discardTitle_other: 'Abandonner {{count, number}} photos\u00A0?',
      discardMessage: 'Vous devrez scanner le papier à nouveau.',
    },
    grouping: {
      title: 'Comment enregistrer ces pages\u00A0?',
      onePdf: 'Un seul PDF',
      onePdfHint: 'Pour un contrat, une lettre ou un rapport',
      pdfPerPage: 'Un PDF par page',
      pdfPerPageHint: 'Pour des reçus, factures ou feuilles volantes',
    },
    blocker: {
      cameraDenied: {
        title: 'Accès à l’appareil photo désactivé',
        message:
          'PageFerry en a besoin pour photographier vos documents. Autorisez-le dans les réglages du système.',
      },
      cameraUnavailable: {
        title: 'Impossible d’ouvrir l’appareil photo',
        message:
          'Une autre app l’utilise peut-être, ou aucune app photo n’est installée. Vous pouvez importer des photos.',
      },
      scannerUnavailable: {
        title: 'Scan en série indisponible',
        message: 'Cet appareil n’a pas pu le lancer. Vous pouvez photographier chaque page.',
      },
      photoPickerUnavailable: {
        title: 'Impossible d’ouvrir vos photos',
        message:
          'Si elles sont stockées en ligne, téléchargez-les d’abord. Vous pouvez aussi prendre une photo.',
      },
      storageAlmostFull: {
        title: 'Stockage presque plein',
        message:
          'Il faut au moins {{size}} d’espace libre pour scanner. Supprimez des documents ou d’autres fichiers, puis réessayez.',
      },
      batchFull: {
        title: 'Le lot est plein',
        message:
          'Un lot contient au plus {{maxBatchPages, number}} pages. Partagez-le et videz-le pour continuer.',
      },
      documentFull: {
        title: 'Ce document est plein',
        message:
          'Un document contient au plus {{maxDocumentPages, number}} pages. Continuez dans un nouveau.',
      },
      openSettings: 'Ouvrir les réglages',
      openBatch: 'Ouvrir le lot',
      newDocument: 'Nouveau document',
    },
  },
  batch: {
    title: 'Lot',
    matchCount_one: '{{matchCount, number}} sur {{count, number}} document',
    matchCount_other: '{{matchCount, number}} sur {{count, number}} documents',
    search: 'Rechercher un titre ou un texte',
    clearSearch: 'Effacer la recherche',
    status: {
      pending: 'Lecture du texte…',
      done: 'Texte reconnu',
      failed: 'Aucun texte',
      partial: 'Texte partiel',
      sent: 'Envoyé',
    },
    rowActions: 'Actions pour {{title}}',
    empty: {
      title: 'Aucun scan pour l’instant',
      message: 'Les documents photographiés apparaissent ici, prêts à être recherchés et partagés.',
    },
    noMatches: {
      title: 'Aucun résultat',
      message: 'Aucun titre ni texte reconnu ne contient «\u00A0{{query}}\u00A0».',
      showAll: 'Voir tous les documents',
    },
    clear: { action: 'Vider le lot', title: 'Vider le lot\u00A0?' },
    delete: {
      title: 'Supprimer «\u00A0{{title}}\u00A0»\u00A0?',
      selectionTitle: 'Supprimer la sélection\u00A0?',
      message_one: '{{count, number}} document sera définitivement effacé du téléphone.',
      message_other: '{{count, number}} documents seront définitivement effacés du téléphone.',
      unsent_one: '{{count, number}} n’a pas encore été envoyé',
      unsent_other: '{{count, number}} n’ont pas encore été envoyés',
    },
    rename: {
      title: 'Renommer le document',
      label: 'Titre',
      suggestions: 'Suggestions',
      empty: 'Saisissez un titre.',
      tooLong: 'Utilisez {{maxLength}} caractères au maximum.',
    },
    selection: {
      start: 'Sélectionner',
      finish: 'Terminé',
      selectAll: 'Tout sélectionner',
      selectNone: 'Tout désélectionner',
      title_one: '{{count, number}} sélectionné',
      title_other: '{{count, number}} sélectionnés',
      hint: 'Touchez pour sélectionner',
    },
    merge: {
      action: 'Fusionner',
      title: 'Fusionner en un seul PDF\u00A0?',
      message:
        'Les {{pageCount, number}} pages iront dans «\u00A0{{title}}\u00A0», dans l’ordre du scan.',
      tooManyPages:
        'Un document contient au plus {{maxPages, number}} pages, et ceux-ci en ont {{pageCount, number}}. Sélectionnez-en moins.',
    },
    names: {
      action: 'Noms suggérés',
      reading: 'Lecture des titres et des dates…',
      applying: 'Renommage…',
      summary:
        'Nom trouvé pour {{foundCount, number}} sur {{total, number}}. Les titres que vous avez saisis sont conservés.',
      apply_one: 'Appliquer {{count, number}} nom',
      apply_other: 'Appliquer {{count, number}} noms',
      none: {
        title: 'Aucun nom à suggérer',
        message: 'Ces documents ont déjà un nom, ou n’ont pas de titre clair.',
      },
    },
  },
  document: {
    renameLabel: 'Renommer {{title}}',
    deleteDocument: 'Supprimer le document',
    pageLabel: 'Page {{position, number}} sur {{total, number}}',
    text: {
      title: 'Texte',
      titleWithPage: 'Texte · page {{position, number}}/{{total, number}}',
      copy: 'Copier le texte',
      copyAll: 'Copier le texte du document',
      copied: 'Texte copié',
      expand: 'Afficher plus de texte',
      collapse: 'Afficher la page',
      failed:
        'La page est enregistrée, mais sans recherche possible. Relancez, ou essayez Pivoter ou Langue.',
      stillEmpty: 'Aucun texte trouvé cette fois-ci.',
    },
    addPage: 'Ajout page',
    addingPage: 'Ajout d’une page…',
    rotate: 'Pivoter',
    more: 'Plus',
    language: {
      action: 'Langue',
      title: 'Relire le texte',
      message: 'Si le texte semble faux, choisissez l’écriture du document.',
    },
    reorder: {
      action: 'Classer',
      title: 'Classer les pages',
      hint: 'Touchez une page, puis déplacez-la avec les flèches.',
      first: 'Placer au début',
      earlier: 'Placer avant',
      later: 'Placer après',
      last: 'Placer à la fin',
    },
    retake: 'Reprendre cette page',
    split: {
      action: 'Scinder à partir de cette page',
      hint: 'Cette page et les suivantes forment un nouveau document',
      done: 'Ces pages forment maintenant un nouveau document du lot.',
    },
    deletePage: {
      action: 'Supprimer cette page',
      title: 'Supprimer la page {{position, number}}\u00A0?',
      message: 'La page sera définitivement retirée du document.',
    },
    notFound: {
      title: 'Document introuvable',
      message: 'Il a été supprimé ou fusionné avec un autre.',
    },
  },
  share: {
    title: 'Partager',
    live: 'Actif',
    stop: 'Arrêter',
    address: {
      hint: 'Saisissez cette adresse dans un navigateur',
      copy: 'Copier l’adresse',
      copied: 'Adresse copiée',
      qrCode: 'Code QR de l’adresse',
    },
    keepOpen: {
      title: 'Gardez cet écran ouvert',
      message: 'Toute personne sur ce Wi-Fi peut télécharger.',
    },
    help: {
      title: 'La page ne s’ouvre pas\u00A0?',
      sameNetwork: 'Connectez les deux appareils au même Wi-Fi.',
      guestNetwork: 'Les Wi-Fi publics ou invités isolent souvent les appareils.',
      vpn: 'Désactivez tout VPN sur les deux appareils.',
      scheme: 'Saisissez l’adresse entière, en commençant par http://',
    },
    activity: {
      title: 'Activité',
      waiting: 'En attente d’un navigateur…',
      pageOpened: 'Page ouverte par {{clientIp}}',
      started: 'Téléchargement {{percent}}\u00A0%',
      complete: 'Téléchargement terminé',
      aborted: 'Téléchargement interrompu',
      sizeProgress: '{{sent}} sur {{total}}',
    },
    complete: {
      title: 'Transfert terminé.',
      confirm: 'Effacer ces documents du téléphone\u00A0?',
      downloadedBy_one: '{{clientIp}} a téléchargé {{count, number}} document',
      downloadedBy_other: '{{clientIp}} a téléchargé {{count, number}} documents',
      countdown_one: 'Ces documents seront effacés du téléphone dans {{count, number}} seconde.',
      countdown_other: 'Ces documents seront effacés du téléphone dans {{count, number}} secondes.',
      failed: 'Les documents n’ont pas pu être effacés et sont toujours sur le téléphone.',
      keep: 'Conserver',
    },
    checkingNetwork: {
      title: 'Vérification du Wi-Fi…',
      message: 'Vos documents ne circulent que sur votre réseau.',
    },
    preparing: { title: 'Préparation du zip…', message: 'L’adresse s’affiche dès qu’il est prêt.' },
    paused: {
      title: 'Partage en pause',
      message: 'Il reprend à la même adresse à votre retour dans l’app.',
    },
    noWifi: {
      title: 'Connectez-vous à un réseau Wi-Fi pour partager',
      message: 'Votre téléphone et l’autre appareil doivent être sur le même réseau.',
    },
    empty: { title: 'Rien à partager', message: 'Photographiez d’abord un document.' },
    noPort: {
      title: 'Impossible d’ouvrir un port',
      message:
        'D’autres apps utilisent ce port et les suivants. Réessayez ou choisissez-en un autre dans les réglages.',
      changePort: 'Changer de port',
    },
    noSpace: {
      title: 'Pas assez d’espace pour le zip',
      message:
        'Le zip demande {{required}}. Libérez encore {{missing}} ou partagez moins de documents à la fois.',
    },
    tooLarge: {
      title: 'Trop pour un seul zip',
      message: 'Un zip contient jusqu’à 4 Go. Partagez ces documents par petits groupes.',
    },
    zipFailed: {
      title: 'Impossible de créer le zip',
      message: 'Rien n’a été supprimé. Réessayez ou partagez moins de documents à la fois.',
    },
    serverCrashed: {
      title: 'Le partage s’est arrêté de façon inattendue',
      message: 'Vos documents sont toujours sur le téléphone.',
    },
    chooseDocuments: 'Choisir des documents',
  },
  settings: {
    title: 'Réglages',
    sections: { scanning: 'Scan', sharing: 'Partage', app: 'App' },
    appliesToNewScans: 'S’applique aux nouveaux scans.',
    ocrScript: {
      title: 'Langue du texte',
      auto: { label: 'Automatique', hint: 'Part des langues du téléphone' },
      latin: { label: 'Alphabet latin', hint: 'Français, English, Español, Polski…' },
      chinese: { label: 'Chinois', hint: '中文' },
      japanese: { label: 'Japonais', hint: '日本語' },
      korean: { label: 'Coréen', hint: '한국어' },
      devanagari: { label: 'Devanagari', hint: 'हिन्दी, मराठी, नेपाली' },
    },
    scanQuality: {
      title: 'Qualité du scan',
      compact: { label: 'Compacte', hint: 'Fichiers légers, adaptés aux e-mails' },
      standard: { label: 'Standard', hint: 'Texte net, environ 200 ppp en A4' },
      high: { label: 'Haute', hint: 'Pour les petits caractères et les images' },
    },
    paperSize: {
      title: 'Format du papier',
      a4: { label: 'A4', hint: '210 × 297 mm' },
      letter: { label: 'Lettre US', hint: '8,5 × 11 po' },
    },
    port: {
      title: 'Port',
      message:
        'Le nombre à la fin de l’adresse. S’il est occupé, le prochain port libre est utilisé.',
      label: 'Numéro de port',
      invalid: 'Saisissez un nombre de {{minPort}} à {{maxPort}}.',
    },
    autoClear: {
      title: 'Effacer après téléchargement',
      offHint: 'Sinon, l’app demande à chaque fois',
      onHint: 'Après un compte à rebours annulable',
    },
    appearance: { title: 'Apparence', system: 'Système', light: 'Claire', dark: 'Sombre' },
    language: { title: 'Langue de l’app', system: 'Système' },
    report: {
      title: 'Signaler un problème',
      subject: 'Problème avec PageFerry',
      body: 'Que s’est-il passé\u00A0?\n\n\n\nVersion de l’app\u00A0: {{appVersion}}\nAppareil\u00A0: {{modelName}}, {{systemVersion}}',
      noMailTitle: 'Aucune app de messagerie',
      noMailMessage: 'Écrivez-nous à cette adresse depuis n’importe quel appareil.',
    },
  },
  about: {
    title: 'À propos',
    version: 'Version {{appVersion}}',
    privacy: {
      title: 'Confidentialité',
      onDevice: {
        title: 'Vos scans restent sur ce téléphone',
        message:
          'Ni compte ni cloud. Les scans ne vont ni dans la galerie ni dans les sauvegardes\u00A0: partagez-les avant de changer de téléphone ou de supprimer l’app.',
      },
      sharing: {
        title: 'Ils n’en sortent que par Partager',
        message:
          'Tant que l’écran Partager est ouvert, toute personne sur le même Wi-Fi peut les télécharger. La connexion n’est pas chiffrée\u00A0: utilisez un réseau de confiance.',
      },
      mlKit: {
        title: 'Le texte est reconnu sur le téléphone',
        message:
          'PageFerry utilise la bibliothèque ML Kit de Google, qui envoie à Google des mesures d’utilisation, mais jamais vos images ni votre texte. Sur Android, «\u00A0Scan en série\u00A0» passe par les services Google Play, qui le téléchargent à la première utilisation.',
      },
    },
    licences: {
      title: 'Licences open source',
      packageCount_one: '{{count, number}} paquet',
      packageCount_other: '{{count, number}} paquets',
    },
  },
  receiver: {
    title: 'Scans du {{date}}',
    zipHint: 'Directement depuis le téléphone, par votre Wi-Fi',
    downloadAll: 'Tout télécharger (zip)',
    filesHeading_one: 'Ou seulement le PDF',
    filesHeading_other: 'Ou un par un',
    keepOpenTitle: 'Gardez PageFerry ouvert sur le téléphone',
    keepOpenBody: 'Ces liens fonctionnent tant que l’écran Partager est affiché.',
    browserWarningTitle: 'Si le navigateur le demande, choisissez Conserver',
    browserWarningBody: 'Les fichiers passent en HTTP simple et restent sur votre réseau.',
    notFoundTitle: 'Page introuvable',
    notFoundHeading: 'Rien à cette adresse',
    notFoundBody: 'L’adresse est peut-être erronée, ou le document n’est plus partagé.',
    showDocuments: 'Voir les documents partagés',
  },
  permissions: {
    camera:
      'PageFerry utilise l’appareil photo pour photographier vos documents et en faire des PDF.',
    localNetwork:
      'PageFerry permet à un navigateur de votre réseau Wi-Fi de télécharger les PDF que vous partagez.',
  },
};
