import { basename } from 'node:path';
import { Rejection } from './rejection.ts';
import { APP_ORIGIN } from './web-view.ts';

/** Runs in the page. A file input stands for the system's sheet, so one test drives both. */
function chooseFiles(multiple) {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple });
  const read = async (file) => ({
    name: file.name,
    type: file.type,
    data: new Uint8Array(await file.arrayBuffer()).toBase64(),
  });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Promise.all([...input.files].map(read)));
    input.click();
  });
}

/** Runs in the page: the app that the user shares to saves the file. */
function save({ name, data }) {
  const href = URL.createObjectURL(new Blob([Uint8Array.fromBase64(data)]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** Puts a file where camera and pickers leave theirs. */
export function cacheFile({ files }, name, type, bytes) {
  const path = `/CACHE/picked-${files.size}/${name}`;
  files.set(`file://${path}`, { bytes, type });
  const webPath = `${APP_ORIGIN}/_capacitor_file_${path.split('/').map(encodeURIComponent).join('/')}`;
  return { path: `file://${path}`, webPath, name, mimeType: type, size: bytes.length };
}

export function filePlugins(phone) {
  const { page, files } = phone;
  const uriOf = ({ directory, path }) => `file:///${directory}/${path}`;

  async function openSheet(rejections) {
    const ending = phone.nextSheet;
    phone.nextSheet = undefined;
    if (ending === 'never') await new Promise(() => undefined);
    if (ending) throw new Rejection(...rejections[ending]);
  }

  async function pick(multiple, rejections) {
    await openSheet(rejections);
    const chosen = await page.evaluate(chooseFiles, multiple);
    return chosen.map(({ name, type, data }) =>
      cacheFile(phone, name, type, Buffer.from(data, 'base64')),
    );
  }

  return {
    Camera: {
      async getPhoto() {
        const [{ path, webPath }] = await pick(false, {
          cancel: ['User cancelled photos app'],
          deny: ['User denied access to camera'],
        });
        return { path, webPath, format: 'jpeg', saved: false };
      },
      async chooseFromGallery({ allowMultipleSelection }) {
        // The plugin's native library words the message; only the code is documented.
        const photos = await pick(allowMultipleSelection, { cancel: ['', 'OS-PLUG-CAMR-0020'] });
        return { results: photos.map(({ path, webPath }) => ({ type: 0, uri: path, webPath })) };
      },
    },
    FilePicker: {
      async pickFiles({ limit }) {
        const picked = await pick(limit !== 1, { cancel: ['pickFiles canceled.'] });
        for (const { name, path } of phone.platform === 'ios' ? picked : [])
          files.set(`file:///TEMPORARY/app-Inbox/${name}`, files.get(path));
        return { files: picked };
      },
    },
    Filesystem: {
      writeFile(options) {
        if (options.path.includes('/') && !options.recursive)
          throw new Rejection('Missing parent directory', 'OS-PLUG-FILE-0011');
        files.set(uriOf(options), { bytes: Buffer.from(options.data, 'base64') });
        return { uri: uriOf(options) };
      },
      appendFile(options) {
        const file = files.get(uriOf(options));
        file.bytes = Buffer.concat([file.bytes, Buffer.from(options.data, 'base64')]);
      },
      deleteFile: ({ path }) => void files.delete(path),
      readdir(options) {
        const inside = [...files.keys()].filter((uri) => uri.startsWith(uriOf(options)));
        const names = new Set(inside.map((uri) => uri.slice(uriOf(options).length).split('/')[0]));
        return { files: [...names].map((name) => ({ name })) };
      },
      rmdir(options) {
        const inside = [...files.keys()].filter((uri) => uri.startsWith(uriOf(options)));
        if (inside.length === 0) throw new Rejection('File does not exist', 'OS-PLUG-FILE-0008');
        for (const uri of inside) files.delete(uri);
      },
    },
    Share: {
      async share({ files: [uri] }) {
        if (!uri.startsWith('file:///CACHE/'))
          throw new Rejection('Failed to find configured root');
        await openSheet({ cancel: ['Share canceled'] });
        const file = { name: basename(uri), bytes: files.get(uri).bytes };
        phone.shared.push(file);
        await page.evaluate(save, { name: file.name, data: file.bytes.toString('base64') });
        return { activityType: '' };
      },
    },
  };
}
