import { TextField } from '../common/TextField';

/** Name and club ID fields. `children` render between them. */
export const PlayerFields = ({ form, nameRef, onSubmit, children }) => (
  <>
    <TextField
      ref={nameRef}
      label="Name"
      autoCapitalize="words"
      autoFocus
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={onSubmit}
      {...form.bindText('name')}
    />
    {children}
    <TextField
      label="Club ID (optional)"
      autoCapitalize="characters"
      onSubmitEditing={onSubmit}
      {...form.bindText('clubId')}
    />
  </>
);
