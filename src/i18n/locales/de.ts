import type { Catalogue } from '../catalogue';

export const de: Catalogue = {
  common: {
    appName: 'PageFerry',
    back: 'Zurück',
    backToScan: 'Zurück zum Scannen',
    cancel: 'Abbrechen',
    clear: 'Entfernen',
    close: 'Schließen',
    delete: 'Löschen',
    rename: 'Umbenennen',
    retry: 'Wiederholen',
    save: 'Speichern',
    share: 'Teilen',
    tryAgain: 'Erneut versuchen',
    saveFailed:
      'Die Änderung wurde nicht gespeichert. Gib Speicherplatz frei und versuche es erneut.',
    documentCount_one: '{{count, number}} Dokument',
    documentCount_other: '{{count, number}} Dokumente',
    pageCount_one: '{{count, number}} Seite',
    pageCount_other: '{{count, number}} Seiten',
    pdfCount_one: '{{count, number}} PDF',
    pdfCount_other: '{{count, number}} PDFs',
    position: '{{position, number}} von {{total, number}}',
    today: 'Heute, {{time}}',
    yesterday: 'Gestern, {{time}}',
    dateAndTime: '{{date}}, {{time}}',
    storageUnreadable: {
      title: 'Deine Scans ließen sich nicht öffnen',
      message: 'Es wurde nichts gelöscht. Versuche es erneut und starte notfalls das Handy neu.',
    },
    unexpectedError: {
      title: 'Etwas ist schiefgelaufen',
      message: 'Deine Scans sind sicher. Nach einem Neustart kannst du weitermachen.',
      restart: 'Neu starten',
    },
    unknownRoute: {
      title: 'Hier gibt es nichts',
      message: 'Dieser Link führt zu keiner Ansicht in PageFerry.',
    },
  },
  scan: {
    tagline: 'Alles bleibt bei dir',
    badge: {
      unit_one: 'Dokument',
      unit_other: 'Dokumente',
      empty: 'Noch nichts zum Teilen',
      totalSize: '{{size}} gesamt',
      label_one: '{{count, number}} Dokument teilen',
      label_other: '{{count, number}} Dokumente teilen',
    },
    firstLaunch: {
      title: 'Fotografiere ein Dokument',
      message: 'Es wird zum durchsuchbaren PDF für jeden Browser in deinem WLAN.',
    },
    takePhoto: 'Foto aufnehmen',
    scanStack: 'Stapelscan',
    import: 'Importieren',
    latest: 'Neueste',
    seeAll: 'Alle anzeigen',
    addPageTo: 'Seite zu {{title}} hinzufügen',
    pdfSaved: 'PDF gespeichert',
    stage: { recognizing: 'Text wird erkannt…', creatingPdf: 'PDF wird erstellt…' },
    savedWithoutText: {
      title: 'Ohne Text gespeichert',
      message:
        'Eine Seite von {{title}} ist nicht durchsuchbar. Du kannst die Erkennung wiederholen, die Seite drehen oder neu aufnehmen.',
      open: 'Öffnen',
    },
    failure: {
      title_one: '{{count, number}} Foto wurde nicht als PDF gespeichert',
      title_other: '{{count, number}} Fotos wurden nicht als PDF gespeichert',
      unreadableImage: 'Die Datei ist leer, beschädigt oder kein Bild.',
      saveFailed: 'Der Speicher ist womöglich voll. Gib Platz frei und versuche es erneut.',
      batchFull: 'Die Ablage ist voll. Teile und entferne Dokumente und versuche es erneut.',
      interrupted: 'Die App wurde mehrmals beendet, bevor sie fertig war.',
      discard: 'Verwerfen',
      discardTitle_one: '{{count, number}} Foto verwerfen?',
      discardTitle_other: '{{count, number}} Fotos verwerfen?',
      discardMessage: 'Du musst das Papier dann noch einmal scannen.',
    },
    grouping: {
      title: 'Wie sollen die Seiten gespeichert werden?',
      onePdf: 'Ein PDF',
      onePdfHint: 'Für Verträge, Briefe oder Berichte',
      pdfPerPage: 'Ein PDF pro Seite',
      pdfPerPageHint: 'Für Belege, Rechnungen oder lose Blätter',
    },
    blocker: {
      cameraDenied: {
        title: 'Kein Kamerazugriff',
        message:
          'PageFerry braucht die Kamera, um deine Dokumente zu fotografieren. Erlaube den Zugriff in den Systemeinstellungen.',
      },
      cameraUnavailable: {
        title: 'Die Kamera ließ sich nicht öffnen',
        message:
          'Eine andere App nutzt sie gerade, oder es gibt keine Kamera-App. Du kannst stattdessen Fotos importieren.',
      },
      scannerUnavailable: {
        title: 'Stapelscan nicht verfügbar',
        message:
          'Dieses Gerät konnte ihn nicht starten. Du kannst jede Seite einzeln fotografieren.',
      },
      photoPickerUnavailable: {
        title: 'Deine Fotos ließen sich nicht öffnen',
        message: 'Lade online gespeicherte Fotos zuerst herunter, oder nutze die Kamera.',
      },
      storageAlmostFull: {
        title: 'Speicher fast voll',
        message:
          'Zum Scannen müssen mindestens {{size}} frei sein. Lösche Dokumente oder andere Dateien und versuche es erneut.',
      },
      batchFull: {
        title: 'Die Ablage ist voll',
        message:
          'Die Ablage fasst {{maxBatchPages, number}} Seiten. Teile und leere sie, um weiterzuscannen.',
      },
      documentFull: {
        title: 'Dieses Dokument ist voll',
        message:
          'Ein Dokument fasst {{maxDocumentPages, number}} Seiten. Mach in einem neuen weiter.',
      },
      openSettings: 'Einstellungen öffnen',
      openBatch: 'Ablage öffnen',
      newDocument: 'Neues Dokument',
    },
  },
  batch: {
    title: 'Ablage',
    matchCount_one: '{{matchCount, number}} von {{count, number}}',
    matchCount_other: '{{matchCount, number}} von {{count, number}}',
    search: 'Titel und Text durchsuchen',
    clearSearch: 'Suche leeren',
    status: {
      pending: 'Text wird erkannt…',
      done: 'Durchsuchbar',
      failed: 'Kein Text erkannt',
      partial: 'Teils durchsuchbar',
      sent: 'Gesendet',
    },
    rowActions: 'Aktionen für {{title}}',
    empty: {
      title: 'Noch keine Scans',
      message: 'Fotografierte Dokumente erscheinen hier, bereit zum Durchsuchen und Teilen.',
    },
    noMatches: {
      title: 'Keine Treffer',
      message: '„{{query}}“ kommt in keinem Titel und keinem erkannten Text vor.',
      showAll: 'Alle Dokumente anzeigen',
    },
    clear: { action: 'Ablage leeren', title: 'Ablage leeren?' },
    delete: {
      title: '„{{title}}“ löschen?',
      selectionTitle: 'Auswahl löschen?',
      message_one: '{{count, number}} Dokument wird endgültig vom Handy entfernt.',
      message_other: '{{count, number}} Dokumente werden endgültig vom Handy entfernt.',
      unsent_one: '{{count, number}} wurde noch nicht gesendet',
      unsent_other: '{{count, number}} wurden noch nicht gesendet',
    },
    rename: {
      title: 'Dokument umbenennen',
      label: 'Titel',
      suggestions: 'Vorschläge',
      empty: 'Gib einen Titel ein.',
      tooLong: 'Verwende höchstens {{maxLength}} Zeichen.',
    },
    selection: {
      start: 'Auswählen',
      finish: 'Fertig',
      selectAll: 'Alle auswählen',
      selectNone: 'Auswahl aufheben',
      title_one: '{{count, number}} ausgewählt',
      title_other: '{{count, number}} ausgewählt',
      hint: 'Zum Auswählen antippen',
    },
    merge: {
      action: 'Verbinden',
      title: 'Zu einem PDF verbinden?',
      message: 'Alle {{pageCount, number}} Seiten kommen in Scan-Reihenfolge in „{{title}}“.',
      tooManyPages:
        'Ein Dokument fasst {{maxPages, number}} Seiten, diese haben {{pageCount, number}}. Wähle weniger aus.',
    },
    names: {
      action: 'Namen finden',
      reading: 'Überschriften und Daten werden gelesen…',
      applying: 'Wird umbenannt…',
      summary:
        'Für {{foundCount, number}} von {{total, number}} gefunden. Selbst eingegebene Titel bleiben.',
      apply_one: '{{count, number}} Namen übernehmen',
      apply_other: '{{count, number}} Namen übernehmen',
      none: {
        title: 'Keine Vorschläge',
        message: 'Diese Dokumente haben schon einen Namen oder keine klare Überschrift.',
      },
    },
  },
  document: {
    renameLabel: '{{title}} umbenennen',
    deleteDocument: 'Dokument löschen',
    pageLabel: 'Seite {{position, number}} von {{total, number}}',
    text: {
      title: 'Text',
      titleWithPage: 'Text · Seite {{position, number}}/{{total, number}}',
      copy: 'Text kopieren',
      copyAll: 'Text des Dokuments kopieren',
      copied: 'Text kopiert',
      expand: 'Mehr Text anzeigen',
      collapse: 'Seite anzeigen',
      failed:
        'Die Seite ist gespeichert, aber nicht durchsuchbar. Oft hilft „Drehen“ oder „Sprache“.',
      stillEmpty: 'Diesmal wurde kein Text erkannt.',
    },
    addPage: 'Neue Seite',
    addingPage: 'Seite wird hinzugefügt…',
    rotate: 'Drehen',
    more: 'Mehr',
    language: {
      action: 'Sprache',
      title: 'Text neu erkennen',
      message: 'Wenn der Text falsch aussieht, wähle die Schrift des Dokuments.',
    },
    reorder: {
      action: 'Ordnen',
      title: 'Seiten ordnen',
      hint: 'Tippe auf eine Seite und verschiebe sie mit den Pfeilen.',
      first: 'An den Anfang',
      earlier: 'Nach vorn',
      later: 'Nach hinten',
      last: 'Ans Ende',
    },
    retake: 'Seite neu aufnehmen',
    split: {
      action: 'Ab dieser Seite trennen',
      hint: 'Diese und die folgenden Seiten werden ein neues Dokument',
      done: 'Die Seiten sind jetzt ein neues Dokument in der Ablage.',
    },
    deletePage: {
      action: 'Diese Seite löschen',
      title: 'Seite {{position, number}} löschen?',
      message: 'Die Seite wird endgültig aus dem Dokument entfernt.',
    },
    notFound: {
      title: 'Dokument nicht gefunden',
      message: 'Es wurde gelöscht oder mit einem anderen verbunden.',
    },
  },
  share: {
    title: 'Teilen',
    live: 'Aktiv',
    stop: 'Beenden',
    address: {
      hint: 'Gib diese Adresse im Browser ein',
      copy: 'Adresse kopieren',
      copied: 'Adresse kopiert',
      qrCode: 'QR-Code der Adresse',
    },
    keepOpen: {
      title: 'Lass diese Ansicht offen',
      message: 'Alle in diesem WLAN können jetzt herunterladen.',
    },
    help: {
      title: 'Die Seite öffnet sich nicht?',
      sameNetwork: 'Verbinde beide Geräte mit demselben WLAN.',
      guestNetwork: 'Gast- und öffentliche WLANs trennen Geräte oft voneinander.',
      vpn: 'Schalte VPN auf beiden Geräten aus.',
      scheme: 'Gib die ganze Adresse ein, beginnend mit http://',
    },
    activity: {
      title: 'Aktivität',
      waiting: 'Warten auf einen Browser…',
      pageOpened: 'Seite geöffnet von {{clientIp}}',
      started: 'Download {{percent}} %',
      complete: 'Download abgeschlossen',
      aborted: 'Download abgebrochen',
      sizeProgress: '{{sent}} von {{total}}',
    },
    complete: {
      title: 'Übertragung fertig.',
      confirm: 'Diese Dokumente vom Handy entfernen?',
      downloadedBy_one: '{{clientIp}} hat {{count, number}} Dokument geladen',
      downloadedBy_other: '{{clientIp}} hat {{count, number}} Dokumente geladen',
      countdown_one: 'Diese Dokumente werden in {{count, number}} Sekunde vom Handy entfernt.',
      countdown_other: 'Diese Dokumente werden in {{count, number}} Sekunden vom Handy entfernt.',
      failed: 'Die Dokumente ließen sich nicht entfernen und sind noch auf dem Handy.',
      keep: 'Behalten',
    },
    checkingNetwork: {
      title: 'WLAN wird geprüft…',
      message: 'Deine Dokumente bleiben in deinem eigenen Netzwerk.',
    },
    preparing: {
      title: 'ZIP wird vorbereitet…',
      message: 'Die Adresse erscheint, sobald alles bereit ist.',
    },
    paused: {
      title: 'Teilen pausiert',
      message: 'Sobald du zur App zurückkehrst, geht es unter derselben Adresse weiter.',
    },
    noWifi: {
      title: 'Zum Teilen mit einem WLAN verbinden',
      message: 'Dein Handy und das andere Gerät müssen im selben Netzwerk sein.',
    },
    empty: { title: 'Nichts zum Teilen', message: 'Fotografiere zuerst ein Dokument.' },
    noPort: {
      title: 'Kein Port ließ sich öffnen',
      message:
        'Andere Apps belegen diesen Port und die folgenden. Versuche es erneut oder wähle in den Einstellungen einen anderen.',
      changePort: 'Port ändern',
    },
    noSpace: {
      title: 'Zu wenig Platz für das ZIP',
      message:
        'Das ZIP braucht {{required}}. Gib noch {{missing}} frei oder teile weniger Dokumente auf einmal.',
    },
    tooLarge: {
      title: 'Zu viel für ein ZIP',
      message: 'Ein ZIP fasst bis zu 4 GB. Teile die Dokumente in kleineren Gruppen.',
    },
    zipFailed: {
      title: 'Das ZIP ließ sich nicht erstellen',
      message:
        'Es wurde nichts gelöscht. Versuche es erneut oder teile weniger Dokumente auf einmal.',
    },
    serverCrashed: {
      title: 'Teilen unerwartet beendet',
      message: 'Deine Dokumente sind noch auf dem Handy.',
    },
    chooseDocuments: 'Dokumente auswählen',
  },
  settings: {
    title: 'Einstellungen',
    sections: { scanning: 'Scannen', sharing: 'Teilen', app: 'App' },
    appliesToNewScans: 'Gilt für neue Scans.',
    ocrScript: {
      title: 'Textsprache',
      auto: { label: 'Automatisch', hint: 'Geht von den Sprachen des Handys aus' },
      latin: { label: 'Lateinisch', hint: 'Deutsch, English, Español, Polski…' },
      chinese: { label: 'Chinesisch', hint: '中文' },
      japanese: { label: 'Japanisch', hint: '日本語' },
      korean: { label: 'Koreanisch', hint: '한국어' },
      devanagari: { label: 'Devanagari', hint: 'हिन्दी, मराठी, नेपाली' },
    },
    scanQuality: {
      title: 'Scanqualität',
      compact: { label: 'Kompakt', hint: 'Kleinste Dateien, gut für E-Mails' },
      standard: { label: 'Standard', hint: 'Scharfer Text, etwa 200 dpi auf A4' },
      high: { label: 'Hoch', hint: 'Für Kleingedrucktes und Bilder' },
    },
    paperSize: {
      title: 'Papierformat',
      a4: { label: 'A4', hint: '210 × 297 mm' },
      letter: { label: 'US-Letter', hint: '8,5 × 11 Zoll' },
    },
    port: {
      title: 'Port',
      message: 'Die Zahl am Ende der Adresse. Ist sie belegt, wird die nächste freie verwendet.',
      label: 'Portnummer',
      invalid: 'Gib eine Zahl von {{minPort}} bis {{maxPort}} ein.',
    },
    autoClear: {
      title: 'Nach Download entfernen',
      offHint: 'Wenn aus, fragt die App jedes Mal',
      onHint: 'Nach einem Countdown, den du abbrechen kannst',
    },
    appearance: { title: 'Darstellung', system: 'System', light: 'Hell', dark: 'Dunkel' },
    language: { title: 'App-Sprache', system: 'System' },
    report: {
      title: 'Problem melden',
      subject: 'Problembericht zu PageFerry',
      body: 'Was ist passiert?\n\n\n\nApp-Version: {{appVersion}}\nGerät: {{modelName}}, {{systemVersion}}',
      noMailTitle: 'Keine Mail-App gefunden',
      noMailMessage: 'Schreib uns von einem beliebigen Gerät an diese Adresse.',
    },
  },
  about: {
    title: 'Über die App',
    version: 'Version {{appVersion}}',
    privacy: {
      title: 'Datenschutz',
      onDevice: {
        title: 'Deine Scans bleiben auf diesem Handy',
        message:
          'Es gibt kein Konto und keine Cloud. Scans landen weder in der Galerie noch in Backups. Teile sie deshalb, bevor du das Handy wechselst oder die App entfernst.',
      },
      sharing: {
        title: 'Sie verlassen es nur über „Teilen“',
        message:
          'Solange „Teilen“ offen ist, können alle im selben WLAN sie herunterladen. Die Verbindung ist unverschlüsselt; nutze ein Netzwerk, dem du vertraust.',
      },
      mlKit: {
        title: 'Text wird auf dem Handy erkannt',
        message:
          'PageFerry nutzt Googles Bibliothek ML Kit. Sie sendet Nutzungsdaten an Google, aber nie deine Bilder oder Texte. Unter Android läuft „Stapelscan“ in den Google Play-Diensten, die ihn bei der ersten Nutzung herunterladen.',
      },
    },
    licences: {
      title: 'Open-Source-Lizenzen',
      packageCount_one: '{{count, number}} Paket',
      packageCount_other: '{{count, number}} Pakete',
    },
  },
  receiver: {
    title: 'Scans, {{date}}',
    zipHint: 'Direkt vom Handy, über dein WLAN',
    downloadAll: 'Alle laden (ZIP)',
    filesHeading_one: 'Oder nur das PDF',
    filesHeading_other: 'Oder einzeln',
    keepOpenTitle: 'Lass PageFerry auf dem Handy offen',
    keepOpenBody: 'Die Links funktionieren, solange „Teilen“ angezeigt wird.',
    browserWarningTitle: 'Wenn der Browser fragt, wähle „Behalten“',
    browserWarningBody: 'Die Dateien kommen über einfaches HTTP und bleiben in deinem Netzwerk.',
    notFoundTitle: 'Seite nicht gefunden',
    notFoundHeading: 'Unter dieser Adresse gibt es nichts',
    notFoundBody: 'Die Adresse ist falsch geschrieben, oder das Dokument wird nicht mehr geteilt.',
    showDocuments: 'Geteilte Dokumente anzeigen',
  },
  permissions: {
    camera:
      'PageFerry nutzt die Kamera, um deine Dokumente zu fotografieren und in PDFs umzuwandeln.',
    localNetwork:
      'Mit PageFerry kann ein Browser in deinem WLAN die PDFs herunterladen, die du teilst.',
  },
};
