import { type ChangeEvent, type ReactElement, useState } from 'react';

import { SAMPLE_LABELS, SAMPLE_NAMES } from '../samples/sampleNames';
import { COMPANION_ORIGIN } from './companionClient';
import { type PhotoRequest, usePhotoRequest } from './dialogPhotoSources';
import './PhotoDialog.css';

const SAMPLE_PHOTOS = SAMPLE_NAMES.map((name) => ({
  label: SAMPLE_LABELS[name],
  url: `${COMPANION_ORIGIN}/samples/${name}.jpg`,
}));

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

function PhotoChooser({ title, maxCount, resolve }: PhotoRequest): ReactElement {
  const [photos, setPhotos] = useState(SAMPLE_PHOTOS);
  const [selectedUrls, setSelectedUrls] = useState<string[]>([]);
  const isMultiple = maxCount > 1;

  function selectPhotos(urls: string[]): void {
    if (isMultiple) setSelectedUrls([...selectedUrls, ...urls].slice(0, maxCount));
    else resolve(urls);
  }

  function togglePhoto(url: string): void {
    if (selectedUrls.includes(url)) setSelectedUrls(selectedUrls.filter((other) => other !== url));
    else selectPhotos([url]);
  }

  function addFiles({ target }: ChangeEvent<HTMLInputElement>): void {
    const addedPhotos = Array.from(target.files ?? [], (file) => ({
      label: file.name,
      url: URL.createObjectURL(file),
    }));
    setPhotos([...addedPhotos, ...photos]);
    selectPhotos(addedPhotos.map(({ url }) => url));
  }

  return (
    <dialog ref={showModal} className="photo-dialog" aria-label={title} onClose={() => resolve([])}>
      <header>
        <h2>{title}</h2>
        <p>
          A phone opens its own {title.toLowerCase()} here.{' '}
          {isMultiple ? 'Choose pages in the order you want them.' : 'Choose a page to photograph.'}
        </p>
      </header>
      <div className="photos">
        <label className="photo">
          <span className="file-tile" aria-hidden>
            +
          </span>
          {isMultiple ? 'Your own files' : 'Your own file'}
          <input
            type="file"
            accept="image/jpeg,image/png,image/webp"
            multiple={isMultiple}
            onChange={addFiles}
          />
        </label>
        {photos.map(({ label, url }) => {
          const position = selectedUrls.indexOf(url) + 1;
          return (
            <button
              key={url}
              className="photo"
              aria-pressed={isMultiple ? position > 0 : undefined}
              onClick={() => togglePhoto(url)}
            >
              <img src={url} alt="" />
              {label}
              {position > 0 && <span className="position">{position}</span>}
            </button>
          );
        })}
      </div>
      <footer>
        <button onClick={() => resolve([])}>Cancel</button>
        {isMultiple && (
          <button
            className="confirm"
            disabled={selectedUrls.length === 0}
            onClick={() => resolve(selectedUrls)}
          >
            Use selected ({selectedUrls.length})
          </button>
        )}
      </footer>
    </dialog>
  );
}

/** Stands in for the system's camera, scanner and photo picker. */
export function PhotoDialog(): ReactElement | null {
  const { request } = usePhotoRequest();
  return request && <PhotoChooser {...request} />;
}
