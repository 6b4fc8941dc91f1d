import type { PickRequest } from '../../../../app/src/services/media';
import './gallery-dialog.css';

const demoFiles = {
  photo: import.meta.glob<string>('../../../demo/media/*.jpg', { eager: true, import: 'default' }),
  video: import.meta.glob<string>('../../../demo/media/*.mp4', { eager: true, import: 'default' }),
};

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

/** "…/leaking-trap.jpg" is "Leaking trap". */
function titleOf(path: string): string {
  const words = path.replace(/^.*\/|\.\w+$/g, '').replaceAll('-', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Stands where the camera and the gallery would open. Gives the addresses of what was picked. */
export function pickInDialog({ from, kind, most }: PickRequest): Promise<string[]> {
  return new Promise((resolve) => {
    function finish(uris: string[]): void {
      dialog.remove();
      resolve(uris);
    }

    const choices = Object.entries(demoFiles[kind]).map(([path, src]) =>
      element(
        'button',
        { ariaLabel: titleOf(path), onclick: () => finish([src]) },
        kind === 'photo' ? element('img', { src, alt: '' }) : element('video', { src }),
      ),
    );
    const disk = element('input', {
      type: 'file',
      hidden: true,
      accept: kind === 'photo' ? 'image/*,.heic' : 'video/*',
      multiple: from === 'gallery' && most > 1,
      onchange: () => finish([...(disk.files ?? [])].map((file) => URL.createObjectURL(file))),
    });
    const title = from === 'camera' ? 'What does the camera see?' : 'Gallery';
    const dialog = element(
      'dialog',
      { className: 'gallery', ariaLabel: title, onclose: () => finish([]) },
      element('p', {}, title),
      element('div', {}, ...choices),
      element('button', { onclick: () => disk.click() }, 'File from this computer'),
      element('button', { onclick: () => finish([]) }, 'Cancel'),
      disk,
    );
    document.body.append(dialog);
    dialog.showModal();
  });
}
