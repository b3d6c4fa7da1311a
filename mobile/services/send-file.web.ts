import type * as native from './send-file';

export const sendFile: typeof native.sendFile = async (
  url,
  { id, file, onProgress },
  { headers, signal },
) => {
  const form = new FormData();
  form.append('id', id);
  form.append('file', await (await fetch(file.uri, { signal })).blob());
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onload = () => resolve({ status: request.status, text: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload did not finish'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
};
