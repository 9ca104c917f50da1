// Keywords are singular; a plural in a title matches too. See zoneKeywords.js for their precedence.

export const TIME_SINK = `
  scroll, scrolling, doomscroll, doomscrolling, binge, bingeing, binging, rewatch, browse,
  browsing, procrastinate, gossip, rabbit hole, mindless, mindlessly, aimlessly, window shop,
  window shopping, online shopping, channel surf, surf the web, kill time, waste time, stalk,
  lurk, argue, meme, reality tv, celebrity, cat video, funny video, random video, candy crush,
  fantasy football, buzzfeed, horoscope, alphabetize, alphabetise, veg out, tinker, fiddle,
  faff, daydream, surf the internet, channel surfing, random article, sports score, check score,
  check likes, reality show, by color, by colour, desktop wallpaper, phone wallpaper,
  desktop icon, app icon, home screen, phone app, comment section, clickbait, pointless,
  unboxing, mess around, play around, goof off, for fun, flip through, swipe, bookmark,
  zone out, eye candy`;

export const MEDIA_PLATFORM = `
  netflix, hulu, hbo, disney plus, youtube, tiktok, instagram, insta, facebook, fb, twitter,
  reddit, pinterest, snapchat, twitch, discord, social media, socials, spotify, tinder,
  hacker news, wikipedia, tumblr, 9gag`;

export const ENTERTAINMENT = `
  watch, watching, play, playing, tv, television, reels, news, movie, film, episode, series,
  anime, sitcom, game, gaming, xbox, playstation, ps4, ps5, nintendo, fortnite, minecraft,
  wordle, solitaire, playlist, comics, manga, call of duty, read news, read the news,
  read comments, tv show, highlights, magazine, tabloid, trailer, forum, stream, nap`;

export const ERRAND = `
  buy, purchase, order, reorder, restock, pick up, pickup, drop off, dropoff, collect, return,
  exchange, shop, shopping, grocery, errand, post office, dry cleaning, dry cleaner, parcel,
  package, stamp, haircut, hair cut, barber, car wash, oil change, donate, sell, library book,
  ship package, power bank, top up`;

export const CHORE = `
  clean, cleaning, tidy, wash, washing, laundry, dishes, dishwasher, vacuum, hoover, sweep, mop,
  dust, scrub, wipe, iron, ironing, fold, mow, rake, weed, trim, prune, shovel, water, feed,
  trash, garbage, rubbish, bin, recycling, recycle, compost, litter, declutter, put away,
  throw out, throw away, get rid, empty, unload, unpack, pack, packing, defrost, descale,
  unclog, polish, shred, chore, walk dog, walk the dog, make bed, hang, paint, repaint, caulk,
  mend, sew, assemble, cook, bake, make dinner, make lunch`;

export const ADMIN = `
  cancel, renew, renewal, reschedule, confirm, print, scan, fax, photocopy, paperwork, password,
  inbox, voicemail, receipt, refund, rebate, warranty, coupon, voucher, backup, back up,
  install, reinstall, uninstall, download, upload, reset, activate, admin, archive`;

/** Phrases that are routine although they contain an important keyword. */
export const ROUTINE_PHRASE = `
  expense report, expenses, expense claim, timesheet, time sheet, reimbursement, status meeting,
  status update, meeting room, conference room, survey, poll, questionnaire, rsvp, office party,
  birthday card, birthday cake, birthday candle, potluck, secret santa, sales call, cold call,
  meeting notes, meeting minutes, gym bag, gym clothes, gym kit, forward, fwd, unsubscribe,
  membership, subscription, parking permit`;

export const REQUEST = `
  reply, respond, answer, get back to, call back, favor, favour, asked, wants, coworker,
  colleague, neighbor, neighbour, slack, recruiter, vendor, lend, borrow`;

export const COMMUNICATION = `
  call, phone, ring, email, e mail, text, message, msg, ping, dm, contact, follow up, followup, chase,
  ask, tell, remind, inform, notify, invite, invitation, send, mail, post, share, thank, letter, card,
  talk to, speak to, reach out, meet, meeting, standup, sync`;

export const LOGISTICS = `
  book, booking, reserve, reservation, schedule, arrange, appointment, appt, calendar, ticket, tix,
  flight, hotel, airbnb, taxi, rental, parking, travel, trip, register, sign, signup, fill, form, file,
  filing, copy, update, change, switch, set up, setup, transfer, check, look up, look for, look into,
  find, search, address, account, document, docs, folder, label, list, log, enter, add, delete, quote,
  delivery, service, charge, request, photo, picture, pics, amazon, ebay, craigslist, paypal`;

export const HOUSEHOLD = `
  fix, repair, replace, remove, move, put, bring, take, get, grab, fetch, drop, sort, clear,
  wrap, measure, tighten, mount, refill, swap, seal, patch, glue, house, home, kitchen,
  bathroom, bath, bedroom, room, garage, basement, attic, closet, wardrobe, pantry, cupboard,
  cabinet, drawer, shelf, shelves, desk, table, chair, sofa, couch, bed, mattress, furniture,
  carpet, rug, curtain, blinds, mirror, door, window, wall, floor, ceiling, stairs, hallway,
  roof, gutter, fence, gate, shed, patio, porch, driveway, yard, backyard, garden, lawn, grass,
  hedge, tree, plant, pool, sink, faucet, tap, toilet, shower, drain, fridge, refrigerator,
  freezer, oven, stove, microwave, washer, dryer, heater, furnace, boiler, fan, filter, light,
  lamp, bulb, lightbulb, alarm, lock, key, car, truck, van, bike, tire, tyre, printer, router,
  computer, laptop, dog, cat, plumber, electrician, storage, maintenance, organize, organise,
  reorganize, reorganise, rearrange, thermostat, sprinkler, wifi, sharpen, repot`;

export const SHOPPING_ITEM = `
  milk, egg, bread, butter, cheese, yogurt, cream, coffee, tea, juice, soda, wine, beer, sugar, flour,
  salt, pepper, oil, vinegar, sauce, ketchup, mustard, mayo, honey, jam, syrup, spice, rice, pasta,
  noodle, cereal, oats, bean, soup, salad, lettuce, spinach, broccoli, carrot, celery, cucumber, onion,
  garlic, potato, potatoes, tomato, tomatoes, mushroom, corn, avocado, apple, banana, orange, lemon,
  lime, grape, berry, blueberry, strawberry, fruit, veg, veggie, vegetable, meat, chicken, beef, pork,
  bacon, ham, sausage, turkey, fish, salmon, tuna, pizza, snack, chips, cracker, cookie, cake,
  chocolate, candy, nut, ice, food, breakfast, lunch, dinner, drink, soap, shampoo, conditioner,
  toothpaste, toothbrush, floss, deodorant, razor, lotion, sunscreen, makeup, perfume, vitamin, tissue,
  toilet paper, paper towel, towel, napkin, diaper, nappy, wipes, detergent, softener, bleach, cleaner,
  sponge, foil, spray, powder, bag, box, bottle, cup, plate, bowl, pot, pan, candle, battery, charger,
  cable, cord, adapter, headphones, ink, toner, tape, envelope, pen, pencil, marker, notebook, binder,
  screw, nail, hook, rope, brush, tool, pillow, sheet, blanket, clothes, shirt, pants, jeans, shorts,
  dress, suit, jacket, coat, sweater, sock, shoe, boot, sandal, hat, glove, belt, underwear, glasses,
  sunglasses, backpack, suitcase, wallet, gift, present, flower, toy, hair, gas, petrol, supplies,
  store, costco, walmart, target, ikea, tesco, cvs, home depot, library`;
