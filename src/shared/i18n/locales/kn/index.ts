import almanac from './almanac.json';
import birthStar from './birth-star.json';
import calendar from './calendar.json';
import common from './common.json';
import cricket from './cricket.json';
import dates from './dates.json';
import events from './events.json';
import feedback from './feedback.json';
import feeds from './feeds.json';
import festivals from './festivals.json';
import holidays from './holidays.json';
import names from './names.json';
import places from './places.json';
import settings from './settings.json';
import sync from './sync.json';
import trains from './trains.json';
import worldClock from './world-clock.json';

export default {
  almanac,
  birthStar,
  calendar,
  common,
  cricket,
  dates,
  events,
  feedback,
  feeds,
  festivals,
  holidays,
  names,
  places,
  settings,
  sync,
  trains,
  worldClock,
};
