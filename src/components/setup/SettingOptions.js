import { Options } from '../common/Options';
import { SETTING_CHOICES } from './choices';

export const SettingOptions = ({ form, field, ...props }) => (
  <Options minWidth={120} {...SETTING_CHOICES[field]} {...form.bindField(field)} {...props} />
);
