// Keywords are singular; a plural in a title matches too. See zoneKeywords.js for their precedence.

export const EMERGENCY = `
  outage, leak, leaking, flood, flooding, flooded, burst pipe, no heat, no heating, no hot water,
  locked out, broke down, broken down, server down, server is down, site down, site is down,
  website down, website is down, prod down, production down, production is down, production bug,
  production issue, hotfix, breach, hacked, stolen, fraud, eviction, crisis, final notice, lost card,
  lost wallet, lost passport, chest pain, urgent care, emergency room, sev1, p0, crash, crashing`;

export const MONEY = `
  pay, payment, bill, billing, tax, irs, hmrc, vat, w2, 1099, rent, mortgage, loan, debt,
  invoice, budget, bank, banking, insurance, payroll, salary, pension, retirement, 401k, ira,
  roth, hsa, fsa, isa, savings, save for, invest, investment, investing, stocks, finance,
  financial, refinance, money, credit card, credit report, credit score, debit, overdraft,
  deposit, accountant, accounting, cpa, bookkeeping, quickbooks, reconcile, cash flow, tuition,
  fafsa, fee, fund, funding, paycheck, claim, benefits, amex, cheque, wire transfer, utilities,
  emergency fund, parking ticket, parking fine, taxes, spending, income, wages, pension plan,
  index fund, accounts payable, net worth, bankruptcy, cap table, runway, revenue`;

export const HEALTH = `
  doctor, dr, gp, dentist, dental, orthodontist, optician, optometrist, dermatologist, derm,
  pediatrician, cardiologist, urologist, gynecologist, obgyn, psychiatrist, chiropractor, chiro,
  therapist, therapy, counselor, counseling, counselling, physio, physiotherapy, physical,
  hospital, clinic, surgery, medical, health, healthy, healthcare, medicine, medication, meds,
  pill, prescription, rx, pharmacy, insulin, inhaler, antibiotic, vaccine, vaccination,
  immunization, flu shot, flu jab, blood, bloodwork, mri, x ray, xray, ultrasound, mammogram,
  colonoscopy, smear, checkup, check up, eye test, vet, gym, workout, work out, exercise, yoga,
  pilates, jog, jogging, go running, a run, morning run, a walk, 5k, 10k, cardio, fitness,
  weights, lose weight, strength training, meditate, meditation, mindfulness, sleep, diet,
  meal prep, meal plan, quit smoking, take vitamin, get fit, in shape, eat more, eat less,
  eat better, more water, drink water, go to bed, nutrition, midwife, osteopath, nurse, rehab,
  radiology, specialist, referral, half marathon, test results, surgeon, physician,
  psychologist, oncologist, neurologist, dietitian, screening, biopsy, skin check, mole,
  cholesterol, symptom, pain, injury, tooth, root canal, allergy, prenatal, wellbeing, wellness,
  burnout, pushup, push up`;

export const LEGAL = `
  lawyer, attorney, solicitor, legal, court, jury, contract, lease, landlord, passport, visa, license,
  licence, permit, registration, dmv, dvla, mot, notary, notarize, custody, divorce, immigration,
  citizenship, compliance, audit, gdpr, nda, patent, trademark, llc, a will, my will, estate planning,
  birth certificate, social security, vote, voter, ballot, appeal, dispute, agreement, inspection`;

export const STUDY = `
  study, studying, learn, learning, exam, midterm, finals, quiz, homework, hw, assignment,
  coursework, essay, thesis, dissertation, lecture, course, revision, revise, problem set, pset,
  worksheet, lab, flashcard, vocab, scholarship, certification, tutorial, tutor, tutoring,
  professor, seminar, literature review, term paper, memorize, math, maths, algebra, calculus,
  calc, geometry, statistics, stats, physics, chemistry, chem, biology, bio, anatomy,
  psychology, psych, sociology, economics, econ, geography, philosophy, science, duolingo,
  college, university, uni, masters, phd, mba, degree, grad school, gre, gmat, lsat, mcat, gcse,
  ielts, toefl, past paper, semester, advisor, discussion post, reading response`;

export const DELIVERABLE = `
  submit, deadline, client, customer, investor, stakeholder, proposal, pitch, presentation,
  slides, slide deck, powerpoint, ppt, report, deliverable, launch, release, deploy, demo,
  prototype, mvp, spec, grant, manuscript, board meeting, board deck, bug, milestone, forecast,
  analysis, fundraising, rfp, security, vulnerability, incident, escalation, capstone,
  the board, findings, keynote, tender, bid, white paper, case study, pull request, sprint, qbr,
  send deck, send the deck, finish deck, update deck, review deck`;

export const GROWTH = `
  strategy, strategic, roadmap, goal, okr, vision, long term, business plan, career, resume, cv,
  cover letter, interview, job, apply, application, portfolio, promotion, a raise, mentor,
  mentoring, networking, hire, hiring, recruit, performance review, appraisal, 1 1, one on one,
  training, habit, improve, skill, leadership, side project, linkedin profile, internship,
  negotiate, partnership, startup, long range, five year, succession`;

export const RELATIONSHIP = `
  anniversary, wedding, funeral, birthday, bday, date night, quality time, time with, reconnect,
  apologize, apologise, daycare, childcare, volunteer, parents evening, parent teacher,
  pick up kids, pick up the kids, school run, play with kids, play with the kids`;

export const RELATIVE = `
  mom, mum, mother, dad, father, parent, grandma, grandpa, granny, gran, nan, grandad, grandmother,
  grandfather, grandparent, sister, brother, wife, husband, partner, son, daughter, kid, child,
  children, aunt, uncle, cousin, niece, nephew, family, friend, girlfriend, boyfriend`;

export const FOCUSED_WORK = `
  write, writing, rewrite, draft, outline, edit, editing, proofread, plan, planning, prepare,
  prep, design, redesign, build, develop, development, implement, refactor, debug, migrate,
  migration, research, analyze, analyse, brainstorm, review, finalize, finalise, publish,
  project, paper, article, blog, newsletter, website, landing page, campaign, marketing, sales,
  pricing, revenue, business, product, feature, code, api, database, documentation, onboarding,
  workshop, conference, speech, script, novel, requirement, objective, assessment, evaluation,
  eval, metrics, data, work on, ship, architecture, content, automate, optimize, optimise,
  process, policy, playbook, experiment, investigate, evaluate, define, dashboard, prospect,
  lead, outreach, seo, brand, compose, translate`;

export const LEARNING = `
  read, reading, practice, practise, rehearse, lesson, class, school, teacher, student, test,
  chapter, module, textbook, notes, grade, history, english, spanish, french, german, chinese,
  japanese, latin, piano, guitar, violin, journal, reflect, reflection, coaching, curriculum,
  annotate, teach, education, question`;

export const ACTIVITY = `
  run, running, swim, swimming, stretch, stretching, hike, walk, cycle, tennis, massage, train,
  marathon`;
