import { useEffect, useRef, useState } from 'react';
import { describeError } from '@domain/errors/index.js';
import { useErrorText } from '@/components/ui';
import { useLanguage, useT } from '@/locales';
import { chooseLicencePhoto } from '@/services/licencePhoto';
import { uploadFile } from '@/services/upload';

const REFUSED_FILE = ['photo_unreadable', 'photo_too_large'];

/** Picks and uploads a photo. `progress` is set while it is sent, and `retry` after a failure. */
export function useLicenceUpload(onUploaded) {
  const t = useT();
  const language = useLanguage();
  const errorText = useErrorText();
  const [state, setState] = useState({});
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  function cancel() {
    running.current?.abort();
    setState({});
  }

  async function send(file) {
    cancel();
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (progress) => setState((now) => (now.busy ? { ...now, progress } : now));
    setState({ file, busy: true, progress: 0 });
    try {
      const { licenceImageUrl } = await uploadFile('/uploads/licence', file, {
        onProgress,
        signal,
      });
      onUploaded(licenceImageUrl);
      setState({});
    } catch (error) {
      if (signal.aborted) return;
      const keptForRetry = REFUSED_FILE.includes(error.reason) ? undefined : file;
      setState({ file: keptForRetry, failure: errorText(error) });
    }
  }

  async function choose(source) {
    const { file, problem } = await chooseLicencePhoto(source);
    if (file) return send(file);
    const failures = {
      cameraRefused: t('hiring.licence.cameraRefused'),
      unreadable: describeError('photo_unreadable', language),
    };
    if (problem) setState({ failure: failures[problem] });
  }

  const retry = state.failure && state.file ? () => send(state.file) : undefined;
  return { ...state, choose, cancel, retry };
}
