import { rethrowUnexpectedError } from '@hopword/client';
import { useAccount } from '@hopword/client/react';
import { useRef, useState } from 'react';
import { loadUpload } from '../loadUpload.js';

/**
 * The steps of one import. `report` is the preview, and the result once `isImported`. While a
 * request runs, `activity` is 'previewing' or 'importing' and `uploadProgress` rises from 0 to 1.
 */
export function useImport(workspaceId) {
  const { api } = useAccount();
  const [state, setState] = useState({});
  const currentStepRef = useRef(null);

  /** Runs `action(updateState)`, whose updates are ignored once another step has started. */
  async function runStep(initialState, action) {
    const step = Symbol('step');
    currentStepRef.current = step;
    function updateState(changes) {
      if (currentStepRef.current === step) setState((current) => ({ ...current, ...changes }));
    }

    setState({ ...initialState, error: null, uploadProgress: 0 });
    try {
      updateState({ ...(await action(updateState)), activity: null });
    } catch (error) {
      updateState({ error, activity: null });
      rethrowUnexpectedError(error);
    }
  }

  function sendUpload({ blob, format }, options, updateState) {
    const onUploadProgress = ({ progress = 0 }) => updateState({ uploadProgress: progress });
    return api.importLinks(workspaceId, blob, { format, ...options, onUploadProgress });
  }

  function previewFile(file) {
    return runStep({ file, activity: 'previewing' }, async (updateState) => {
      const upload = await loadUpload(file);
      return { upload, report: await sendUpload(upload, { dryRun: true }, updateState) };
    });
  }

  function changeDateOrder(dateOrder) {
    return runStep({ ...state, activity: 'previewing' }, async (updateState) => ({
      dateOrder,
      report: await sendUpload(state.upload, { dryRun: true, dateOrder }, updateState),
    }));
  }

  function confirmImport() {
    return runStep({ ...state, activity: 'importing' }, async (updateState) => ({
      isImported: true,
      report: await sendUpload(state.upload, { dateOrder: state.dateOrder }, updateState),
    }));
  }

  function resetImport() {
    currentStepRef.current = null;
    setState({});
  }

  return { ...state, previewFile, changeDateOrder, confirmImport, resetImport };
}
