import { about } from './about';
import { account } from './account';
import { charts } from './charts';
import { common } from './common';
import { crash } from './crash';
import { errors } from './errors';
import { home } from './home';
import { plans } from './plans';
import { results } from './results';
import { saved } from './saved';
import { search } from './search';
import { simulator } from './simulator';
import { stations } from './stations';
import { welcome } from './welcome';

export const en = {
  about,
  account,
  charts,
  common,
  crash,
  errors,
  home,
  plans,
  results,
  saved,
  search,
  simulator,
  stations,
  welcome,
};
