import { Row } from '@/components/ui';

/** A job's actions as rows, in a list that a Group can divide. */
export const actionRows = (actions, beforeAction) =>
  actions.map(({ name, onPress, ...row }) => (
    <Row
      key={name}
      chevron={false}
      danger={name === 'close'}
      onPress={() => {
        beforeAction?.();
        onPress();
      }}
      {...row}
    />
  ));
