id: video
name: Video-style
summary: Prepare, then speak your answer in one take.
tip: You get a countdown to think and one take to speak out loud. Then you write down what you said. The camera and microphone stay off, and nothing is recorded.
art: clapper_board
interviewer: {name: Mei, role: Online recruiter, art: woman_technologist_light_skin_tone}
preparation_seconds: 30
answer_seconds: 90
prompts:
  - id: introduce
    text: Introduce yourself through one thing you have done.
    hint: Pick a story that shows what you are like.
    skill: communication
    topic_terms: [i am, "i'm", love, enjoy, like, interest]
    model_answer: I am someone who likes fixing things. Last winter my sister's bike broke, and I wanted to mend it before her birthday. I watched two tutorials and replaced the chain myself. Now I look after three bikes on our street.
  - id: made-something
    text: Tell us about something you made.
    hint: Help us picture it without seeing it.
    skill: creativity
    topic_terms: [made, make, built, creat, design, wrote, baked, drew, painted]
    model_answer: In Year 8 I made a board game about volcanoes. My aim was to help my class revise. I wrote 40 question cards and tested the rules on my family. In the end our teacher kept it for next year's class.
  - id: career-interest
    text: What have you done to find out about a job that interests you?
    hint: Reading, asking and trying all count.
    skill: communication
    topic_terms: [job, career, work, research, find out, found out]
    model_answer: Last term I became interested in a career as a vet. I wanted to know what the job is really like. I wrote five questions and asked a veterinary nurse at our careers fair. I learned that talking to owners matters as much as the science.
  - id: challenge
    text: Tell us about a challenge you set yourself.
    hint: Give the goal a number or a date.
    skill: resilience
    topic_terms: [challeng, goal, target, aim, hard, difficult]
    model_answer: In January I could hardly run for a minute. My goal was to run 5 km by Easter. I followed a plan three times a week and asked my dad to join me on cold days. In the end I finished in 34 minutes.
  - id: community
    text: How have you helped your school or community?
    hint: Say who was better off afterwards.
    skill: empathy
    topic_terms: [help, volunteer, communit, charit, neighbour, rais]
    model_answer: Last autumn the park near our school was covered in litter. I wanted to help make it safe for younger children. I asked a teacher for gloves and organised eight volunteers. As a result we filled 11 bags in one morning.
  - id: nerves
    text: Tell us about a time you felt nervous and did it anyway.
    hint: What did you do to steady yourself?
    skill: resilience
    topic_terms: [nerv, scar, worr, anxious, afraid, shy]
    model_answer: In Year 7 I was nervous about speaking in assembly. I had to read a poem to 180 people. I practised every night and marked where to breathe. In the end it went well, and I volunteered again the next term.
  - id: customer
    text: Tell us about a time you made someone feel welcome.
    hint: Employers ask this to see how you would treat customers.
    skill: empathy
    topic_terms: [welcom, new, visit, guest, includ, tour]
    model_answer: At our open evening in October, my job was to guide visitors. One boy looked worried, so I asked what he enjoyed and took his family to the music room first. In the end he was laughing, and his mum thanked me.
  - id: technology
    text: How have you used technology to get something done?
    hint: Focus on the job it did, not the brand.
    skill: problem_solving
    topic_terms: [app, comput, spreadsheet, cod, online, phone, laptop, video, website, tablet]
    model_answer: Last season our football team kept forgetting whose turn it was to bring kit. I needed a simple rota. I made a shared spreadsheet for 14 families and added reminders. As a result we had the kit at every match.
  - id: extra-effort
    text: When have you done more than you were asked to?
    hint: Say why you thought it was worth it.
    skill: leadership
    topic_terms: [extra, more, also, beyond, stayed, as well]
    model_answer: In geography last term we had to describe a local problem. I wanted real evidence as well, so I counted traffic outside school on three extra mornings. As a result my teacher sent my chart to the school council.
  - id: curiosity
    text: Tell us about something you taught yourself.
    hint: How did you know you were improving?
    skill: resilience
    topic_terms: [taught, learn, myself, practis, tutorial]
    model_answer: Over the summer I taught myself some sign language. I wanted to chat to a deaf girl at my dance class. I practised five signs a day in the mirror. Now we can have a short conversation, and she corrects my mistakes.
  - id: decision
    text: Talk us through a difficult decision.
    hint: Name the options and how you weighed them.
    skill: problem_solving
    topic_terms: [decid, decision, choos, chose, choice, option]
    model_answer: In Year 9 I had to choose between art and computing. I listed what I enjoyed in each and asked two older students about the work. I chose computing and joined art club. Now I get to do both each week.
  - id: organised
    text: Tell us about something you organised.
    hint: Mention one thing you planned for in advance.
    skill: leadership
    topic_terms: [organis, plan, arrang, book, event]
    model_answer: In April I organised a surprise picnic for my nan. I had to feed nine people for £25. I planned the menu, compared prices and found an indoor spot in case of rain. In the end I had £3 left and she loved it.
  - id: different-people
    text: Tell us about working with someone very different from you.
    hint: What did they bring that you could not?
    skill: teamwork
    topic_terms: [differ, partner, together, opposite, pair, team]
    model_answer: In science last year my partner worked fast, while I like to check everything. We had to finish six tests in one lesson. I suggested that he ran them and I recorded the numbers. As a result we finished first with no errors.
  - id: honesty
    text: Tell us about a time you did the right thing when it was not easy.
    hint: Keep other people's names out of it.
    skill: empathy
    topic_terms: [right, honest, truth, fair, admit, stood up, owned up]
    model_answer: Last term a teacher added up my test wrongly and gave me five extra marks. I wanted my grade to be honest. I told her after the lesson and showed her the page. My mark dropped, but I learned that I like being trusted.
  - id: why-you
    text: Why should we pick you? Prove it with one example.
    hint: Choose one quality and finish on a strong line.
    skill: communication
    topic_terms: [pick, choose, reliab, hard, good at, i am, "i'm", because]
    model_answer: You should pick me because I am reliable. Last year my job was to set up the hall for breakfast club. I arrived at 7.45 every Monday and made a checklist. As a result I was asked to train this year's helpers.
