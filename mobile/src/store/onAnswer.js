/** An `onQueryStarted` that dispatches `toAction(answer, arg)`. A failure is left to the caller. */
export const onAnswer =
  (toAction) =>
  (arg, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(toAction(data, arg)),
      () => {},
    );
