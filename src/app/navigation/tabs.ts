import CalendarIcon from '@material-symbols/svg-400/rounded/calendar_month.svg';
import CalendarFilledIcon from '@material-symbols/svg-400/rounded/calendar_month-fill.svg';
import MoreIcon from '@material-symbols/svg-400/rounded/more_horiz.svg';
import CricketIcon from '@material-symbols/svg-400/rounded/sports_cricket.svg';
import CricketFilledIcon from '@material-symbols/svg-400/rounded/sports_cricket-fill.svg';
import TrainIcon from '@material-symbols/svg-400/rounded/train.svg';
import TrainFilledIcon from '@material-symbols/svg-400/rounded/train-fill.svg';
import TwilightIcon from '@material-symbols/svg-400/rounded/wb_twilight.svg';
import TwilightFilledIcon from '@material-symbols/svg-400/rounded/wb_twilight-fill.svg';

export const TABS = [
  { name: 'calendar', initialRouteName: 'Month', icon: CalendarIcon, selectedIcon: CalendarFilledIcon },
  { name: 'almanac', initialRouteName: 'Almanac', icon: TwilightIcon, selectedIcon: TwilightFilledIcon },
  { name: 'trains', initialRouteName: 'Trains', icon: TrainIcon, selectedIcon: TrainFilledIcon },
  { name: 'cricket', initialRouteName: 'Cricket', icon: CricketIcon, selectedIcon: CricketFilledIcon },
  { name: 'more', initialRouteName: 'More', icon: MoreIcon, selectedIcon: MoreIcon },
] as const;
