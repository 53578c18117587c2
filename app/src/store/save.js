import {saveEnded} from './deviceSlice';

/** Resolves to whether the file was written. Screens say so while one is not. */
export const save =
  (what, data, name = what) =>
  async (dispatch, _getState, {documents}) => {
    const failed = await documents.write(name, data).then(
      () => false,
      () => true,
    );
    dispatch(saveEnded({what, failed}));
    return !failed;
  };
