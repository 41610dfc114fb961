import { request } from './http';
import { toFormPart } from './formPart';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Sends the local file `{uri, name, type}` as the multipart field `file`. Progress is 0 to 1. */
export async function uploadFile(url, file, { onProgress, signal } = {}) {
  const data = new FormData();
  data.append('file', await toFormPart(file));
  return request({
    method: 'POST',
    url,
    data,
    signal,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}
