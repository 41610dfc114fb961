export default {
  appName: 'City Jobs',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  confirm: 'Confirm',
  done: 'Done',
  edit: 'Edit',
  retry: 'Retry',
  save: 'Save',
};
