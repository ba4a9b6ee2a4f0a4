import { findSeason, useClub } from '../../store/club';
import { Options } from '../common/Options';
import { TextField } from '../common/TextField';

/** Selects or names the season of a league session. With `inheritsSettings`, selecting copies its defaults. */
export const SeasonField = ({ form, inheritsSettings }) => {
  const { values } = form;
  const seasons = useClub((club) => club.seasons).filter(
    ({ id, ended }) => !ended || id === values.seasonId,
  );
  const options = [
    ...seasons.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'New season' },
  ];
  const selectSeason = (seasonId) =>
    form.setFields({ ...(inheritsSettings && findSeason(seasonId)?.settings), seasonId });
  return (
    <>
      {seasons.length > 0 && (
        <Options
          label="Season"
          minWidth={140}
          options={options}
          value={values.seasonId}
          onChange={selectSeason}
        />
      )}
      {!values.seasonId && (
        <TextField
          label="Season name"
          placeholder="Tuesday League"
          autoCapitalize="words"
          hint="This session’s players become its members."
          {...form.bindText('seasonName')}
        />
      )}
    </>
  );
};
