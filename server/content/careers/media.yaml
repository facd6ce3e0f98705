- id: journalist
  title: Journalist
  alternative_titles: [Reporter, Sports journalist, News reporter]
  sector: media
  art: newspaper
  summary: Find out what is really going on and tell people clearly.
  soc_code: '2492'
  pay:
    measure: median
    median: 44534
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Newspaper and periodical broadcast journalists and reporters
  hours:
    pattern: Shifts that follow the news
  day:
    - time: '08:00'
      text: Pitch a tip about sewage in the river at the morning meeting.
    - time: '10:30'
      text: Interview swimmers and film on the bank.
    - time: '14:00'
      text: Check the figures and give the water company a chance to reply.
    - time: '17:00'
      text: File 500 words with minutes to spare.
  skills: [communication, resilience, problem_solving]
  school_subjects: [English, History, Politics]
  routes:
    - kind: university
      detail: Take an accredited journalism course, as a degree or after one, and write for student media.
    - kind: apprenticeship
      detail: Newspapers and broadcasters take junior journalist apprentices.
  similar_career_ids: [tv-presenter, author, public-relations-officer]
  interests:
    realistic: 1.47
    investigative: 4.16
    artistic: 5.09
    social: 2.8
    enterprising: 3.95
    conventional: 3.64
    onet_code: '27-3023.00'
  course_subject_codes: [CAH24-01-04]
  apprenticeship_references: [ST1516, ST1490]

- id: content-creator
  title: Content creator
  alternative_titles: [YouTuber, Influencer, Streamer, Vlogger, Podcaster]
  sector: media
  art: selfie_medium_skin_tone
  summary: Make videos or podcasts for an audience that you build yourself. Few earn a living from it alone.
  soc_code: '3413'
  pay:
    measure: varies
  hours:
    pattern: Your own hours, with no guaranteed income
  day:
    - time: '09:00'
      text: See where viewers stopped watching your last video.
    - time: '10:30'
      text: Script and film the next one, with eleven takes of the opening.
    - time: '14:00'
      text: Edit for four hours to get eight minutes.
    - time: '18:30'
      text: Label a sponsored post as an advert and send the invoice.
  skills: [creativity, resilience, communication]
  school_subjects: [Media studies, English, Business]
  routes:
    - kind: work
      detail: Most start as a hobby beside study or a job, and grow slowly.
    - kind: apprenticeship
      detail: The content creator apprenticeship pays you a wage to make content for an employer.
  similar_career_ids: [social-media-manager, video-editor, tv-presenter]
  interests:
    realistic: 1.66
    investigative: 2.01
    artistic: 5.68
    social: 3.54
    enterprising: 4.38
    conventional: 3.11
    onet_code: '27-3011.00'
  course_subject_codes: [CAH24-01-05]
  apprenticeship_references: [ST0105]

- id: social-media-manager
  title: Social media manager
  alternative_titles: [Community manager]
  sector: media
  art: speech_balloon
  summary: Be the voice of a brand online.
  soc_code: '2493'
  pay:
    measure: middle_half
    low: 30887
    high: 47627
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Public relations professionals
  hours:
    low: 38
    high: 40
    pattern: Office hours, with an eye on evenings and weekends
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Reply to overnight comments, including an angry one.
    - time: '11:00'
      text: Film a look behind the scenes with a camera-shy colleague.
    - time: '14:00'
      text: Decide that today’s trend is wrong for your audience.
    - time: '16:00'
      text: Schedule next week’s posts and add captions.
  skills: [creativity, communication, resilience]
  school_subjects: [Media studies, English, Business]
  routes:
    - kind: apprenticeship
      detail: Content creator and digital community manager apprenticeships both fit.
    - kind: work
      detail: Running accounts for a club or charity gives you results to show.
  similar_career_ids: [content-creator, digital-marketer, public-relations-officer]
  interests:
    realistic: 1.0
    investigative: 2.72
    artistic: 4.68
    social: 3.94
    enterprising: 5.82
    conventional: 3.45
    onet_code: '27-3031.00'
  course_subject_codes: [CAH17-01-03, CAH24-01-02]
  apprenticeship_references: [ST0105, ST0345]

- id: tv-presenter
  title: TV presenter
  alternative_titles: [Radio presenter, Broadcaster, Sports commentator]
  sector: media
  art: television
  summary: Host programmes and make talking to a camera look easy.
  soc_code: '3413'
  pay:
    measure: varies
  hours:
    pattern: Irregular, often on short contracts
  day:
    - time: '05:00'
      text: Read up on today’s five guests while you are in make-up.
    - time: '07:00'
      text: Go live, with the director talking in your ear.
    - time: '08:20'
      text: A video fails, and you fill 90 seconds with no script.
    - time: '11:00'
      text: Watch it back and note what to do better.
  skills: [communication, resilience, creativity]
  school_subjects: [Drama, English, Media studies]
  routes:
    - kind: work
      detail: Student, hospital and community radio give you practice and a showreel.
    - kind: university
      detail: Many presenters begin as journalists, or as experts in their subject.
  similar_career_ids: [journalist, content-creator, actor]
  interests:
    realistic: 1.66
    investigative: 2.01
    artistic: 5.68
    social: 3.54
    enterprising: 4.38
    conventional: 3.11
    onet_code: '27-3011.00'
  course_subject_codes: [CAH24-01-05, CAH24-01-04]
  course_title_phrases: [broadcast, broadcasting, television, TV, journalism]
  apprenticeship_references: []

- id: film-director
  title: Film director
  alternative_titles: [Filmmaker, TV director]
  sector: media
  art: clapper_board
  summary: Decide how a story will look, sound and feel on screen.
  soc_code: '3416'
  pay:
    measure: varies
  hours:
    pattern: Very long shooting days, with gaps between projects
  day:
    - time: '06:30'
      text: Walk the location and plan each shot with the camera team.
    - time: '09:00'
      text: Give an actor one small note that changes the scene.
    - time: '15:00'
      text: The light is going, so you turn three shots into one.
    - time: '20:00'
      text: Review the day’s footage with the editor.
  skills: [creativity, leadership, communication]
  school_subjects: [Film studies, Drama, English]
  routes:
    - kind: work
      detail: Make short films with whatever you have, and work up from being a runner.
    - kind: university
      detail: Film school gives you equipment, time and a crew of friends.
  similar_career_ids: [tv-producer, camera-operator, video-editor]
  interests:
    realistic: 2.13
    investigative: 2.24
    artistic: 6.14
    social: 3.12
    enterprising: 5.78
    conventional: 3.56
    onet_code: '27-2012.00'
  course_subject_codes: [CAH25-01-04]
  course_title_phrases: [film, filmmaking]
  apprenticeship_references: [ST0341]

- id: tv-producer
  title: TV producer
  alternative_titles: [Film producer]
  sector: media
  art: film_frames
  summary: Turn an idea into a programme by finding the money, people and time.
  soc_code: '3416'
  pay:
    measure: median
    median: 45534
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Arts officers, producers and directors
  hours:
    pattern: Long, changing hours
  day:
    - time: '08:30'
      text: Pitch a wildlife series to a channel.
    - time: '11:00'
      text: Hire a crew and trim the budget to fit.
    - time: '14:00'
      text: Find a new location after a permit falls through.
    - time: '17:00'
      text: Watch a rough cut and ask for a faster opening.
  skills: [leadership, problem_solving, creativity]
  school_subjects: [Media studies, Business, English]
  routes:
    - kind: work
      detail: The usual ladder is runner, researcher, assistant producer and then producer.
    - kind: apprenticeship
      detail: Broadcasters offer production assistant apprenticeships.
  similar_career_ids: [film-director, journalist, events-manager]
  interests:
    realistic: 2.13
    investigative: 2.24
    artistic: 6.14
    social: 3.12
    enterprising: 5.78
    conventional: 3.56
    onet_code: '27-2012.00'
  course_subject_codes: [CAH24-01-05, CAH25-01-04]
  course_title_phrases: [television, TV, media production, film production]
  apprenticeship_references: [ST0341, ST0792]

- id: camera-operator
  title: Camera operator
  alternative_titles: [Cinematographer, Videographer]
  sector: media
  art: movie_camera
  summary: Frame and capture the pictures for films, sport and news.
  soc_code: '3417'
  pay:
    measure: median
    median: 32643
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Photographers, audio-visual and broadcasting equipment operators
  hours:
    pattern: Long days on location, usually freelance
  day:
    - time: '07:00'
      text: Build the camera and check lenses and batteries.
    - time: '09:30'
      text: Rehearse walking backwards ahead of two actors.
    - time: '13:00'
      text: Shoot the same moment from four angles.
    - time: '18:00'
      text: Copy the footage to two drives before anyone leaves.
  skills: [creativity, teamwork, resilience]
  school_subjects: [Photography, Media studies, Physics]
  routes:
    - kind: work
      detail: Start as a camera trainee, or at a company that hires out kit.
    - kind: college
      detail: A film or media production course helps you to build a showreel.
  similar_career_ids: [photographer, film-director, video-editor]
  interests:
    realistic: 4.89
    investigative: 2.0
    artistic: 5.04
    social: 1.8
    enterprising: 2.28
    conventional: 3.65
    onet_code: '27-4031.00'
  course_subject_codes: [CAH25-01-04]
  course_title_phrases: [cinematography, film production, filmmaking, television production]
  apprenticeship_references: [ST1297, ST1318]

- id: video-editor
  title: Video editor
  alternative_titles: [Film editor]
  sector: media
  art: film_projector
  summary: Shape hours of footage into a story that holds attention.
  soc_code: '3416'
  pay:
    measure: varies
  hours:
    pattern: Studio hours, with late nights before delivery
  day:
    - time: '09:30'
      text: Sort six hours of interviews and mark the best moments.
    - time: '11:30'
      text: Build a rough version that is twice too long.
    - time: '15:00'
      text: Hold one shot a second longer, and the joke lands.
    - time: '17:30'
      text: Work through the director’s 30 notes.
  skills: [creativity, problem_solving, resilience]
  school_subjects: [Media studies, Film studies, Music]
  routes:
    - kind: apprenticeship
      detail: The post production technical operator apprenticeship gets you into an edit house.
    - kind: training
      detail: Free editing software and your own projects can earn you first clients.
  similar_career_ids: [film-director, vfx-artist, content-creator]
  interests:
    realistic: 3.14
    investigative: 1.91
    artistic: 5.61
    social: 1.96
    enterprising: 3.08
    conventional: 3.75
    onet_code: '27-4032.00'
  course_subject_codes: [CAH25-01-04]
  course_title_phrases: [editing, post production, film production, filmmaking, television production]
  apprenticeship_references: [ST0696]

- id: sound-engineer
  title: Sound engineer
  alternative_titles: [Audio engineer, Sound technician]
  sector: media
  art: level_slider
  summary: Make concerts, shows and recordings sound their best.
  soc_code: '3417'
  pay:
    measure: median
    median: 32643
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Photographers, audio-visual and broadcasting equipment operators
  hours:
    pattern: Afternoons and late nights, often on tour
  day:
    - time: '13:00'
      text: Unload the truck and hang the speakers.
    - time: '16:00'
      text: Soundcheck the band, one drum at a time.
    - time: '20:30'
      text: Mix the show live and catch feedback before it squeals.
    - time: '23:00'
      text: Coil what feels like a mile of cable.
  skills: [problem_solving, teamwork, creativity]
  school_subjects: [Music technology, Physics, Music]
  routes:
    - kind: college
      detail: Study music technology and volunteer at local venues.
    - kind: apprenticeship
      detail: Theatres and event firms train creative production technicians.
  similar_career_ids: [music-producer, stage-manager, camera-operator]
  interests:
    realistic: 5.14
    investigative: 2.68
    artistic: 4.45
    social: 1.69
    enterprising: 2.16
    conventional: 4.22
    onet_code: '27-4014.00'
  course_subject_codes: [CAH25-02-02, CAH10-03-06]
  course_title_phrases: [sound, audio, music technology]
  apprenticeship_references: [ST1297, ST0940]

- id: animator
  title: Animator
  alternative_titles: [3D animator, Cartoonist]
  sector: media
  art: dizzy
  summary: Bring drawings, models and characters to life, one frame at a time.
  soc_code: '2142'
  pay:
    measure: middle_half
    low: 26854
    high: 40000
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Graphic and multimedia designers
  hours:
    low: 35
    high: 40
    pattern: Studio hours, often project by project
    source: National Careers Service
    year: 2020
  day:
    - time: '09:30'
      text: Film yourself tripping over, to see how a body really falls.
    - time: '11:00'
      text: Set the key poses for a clumsy dragon.
    - time: '14:30'
      text: Show the director, who wants it heavier.
    - time: '17:30'
      text: Finish the day with three good seconds.
  skills: [creativity, resilience, teamwork]
  school_subjects: [Art and design, Computer science, Drama]
  routes:
    - kind: university
      detail: An animation degree gives you time to make a showreel.
    - kind: apprenticeship
      detail: Some studios offer the junior animator apprenticeship.
  similar_career_ids: [vfx-artist, illustrator, games-developer]
  interests:
    realistic: 3.71
    investigative: 2.77
    artistic: 7.0
    social: 2.18
    enterprising: 2.62
    conventional: 3.13
    onet_code: '27-1014.00'
  course_subject_codes: [CAH11-01-06, CAH25-01-04, CAH25-01-03]
  course_title_phrases: [animation]
  apprenticeship_references: [ST0488]

- id: vfx-artist
  title: VFX artist
  alternative_titles: [Visual effects artist, CGI artist]
  sector: media
  art: magic_wand
  summary: Add things to films that were never there, so well that nobody notices.
  soc_code: '2142'
  pay:
    measure: middle_half
    low: 26854
    high: 40000
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Graphic and multimedia designers
  hours:
    pattern: Studio hours, with pressure near release
  day:
    - time: '09:30'
      text: See your shot on the big screen at the daily review.
    - time: '11:00'
      text: Paint out the wires that held up a stunt performer.
    - time: '14:00'
      text: Match the light on a digital castle to the real sky.
    - time: '17:30'
      text: Send it off to render overnight.
  skills: [creativity, problem_solving, teamwork]
  school_subjects: [Art and design, Computer science, Physics]
  routes:
    - kind: university
      detail: Study visual effects, animation or computer graphics.
    - kind: apprenticeship
      detail: The junior VFX artist apprenticeship is at level 4.
  similar_career_ids: [animator, video-editor, games-developer]
  interests:
    realistic: 3.71
    investigative: 2.77
    artistic: 7.0
    social: 2.18
    enterprising: 2.62
    conventional: 3.13
    onet_code: '27-1014.00'
  course_subject_codes: [CAH11-01-06, CAH25-01-04]
  course_title_phrases: [visual effects, VFX]
  apprenticeship_references: [ST1325]

- id: author
  title: Author
  alternative_titles: [Writer, Novelist, Screenwriter, Poet]
  sector: media
  art: fountain_pen
  summary: Write books and scripts. Most authors earn part of their living from other work.
  soc_code: '3412'
  pay:
    measure: varies
  hours:
    pattern: Your own hours, often around another job
  day:
    - time: '07:00'
      text: Write 800 words before looking at your phone.
    - time: '11:00'
      text: Cut a chapter that you love, because your editor is right.
    - time: '14:00'
      text: Run a story workshop in a school.
    - time: '17:00'
      text: Research how a lighthouse worked in 1890.
  skills: [creativity, resilience, communication]
  school_subjects: [English, History, Drama]
  routes:
    - kind: training
      detail: Read widely, finish things and enter competitions. An agent can then take your work to publishers.
    - kind: university
      detail: A creative writing degree offers feedback and time, but is not required.
  similar_career_ids: [journalist, book-editor, copywriter]
  interests:
    realistic: 1.17
    investigative: 3.58
    artistic: 7.0
    social: 2.83
    enterprising: 3.17
    conventional: 2.88
    onet_code: '27-3043.05'
  course_subject_codes: [CAH19-01-05, CAH19-01]
  apprenticeship_references: []

- id: copywriter
  title: Copywriter
  alternative_titles: [Advertising creative, Content writer]
  sector: media
  art: memo
  summary: Find the few words that make people stop, smile and buy.
  soc_code: '3412'
  pay:
    measure: median
    median: 39459
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Authors, writers and translators
  hours:
    low: 37
    high: 39
    pattern: Agency hours, longer before a pitch
    source: National Careers Service
    year: 2020
  day:
    - time: '09:30'
      text: 'Get the brief: make people excited about frozen peas.'
    - time: '11:00'
      text: Write 60 headlines with your design partner and keep two.
    - time: '14:30'
      text: Read a radio script aloud against a stopwatch.
    - time: '16:30'
      text: Sell the idea to the client.
  skills: [creativity, communication, resilience]
  school_subjects: [English, Media studies, Psychology]
  routes:
    - kind: work
      detail: A portfolio of made-up campaigns can win you an agency placement.
    - kind: apprenticeship
      detail: Look for the junior advertising creative apprenticeship.
  similar_career_ids: [marketing-manager, author, graphic-designer]
  interests:
    realistic: 1.0
    investigative: 3.25
    artistic: 6.68
    social: 2.86
    enterprising: 4.75
    conventional: 3.34
    onet_code: '27-3043.00'
  course_subject_codes: [CAH19-01, CAH17-01-03]
  apprenticeship_references: [ST0925, ST1340]

- id: book-editor
  title: Book editor
  alternative_titles: [Publisher, Commissioning editor]
  sector: media
  art: blue_book
  summary: Discover books worth publishing and help their authors to make them better.
  soc_code: '3412'
  pay:
    measure: median
    median: 39459
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Authors, writers and translators
  hours:
    low: 37
    high: 39
    pattern: Office hours, with reading at home
    source: National Careers Service
    year: 2020
  day:
    - time: '09:00'
      text: Skim ten submissions and find one that you cannot put down.
    - time: '11:00'
      text: Convince the sales team that it will find readers.
    - time: '14:00'
      text: Write kind, honest notes on an ending that does not work.
    - time: '16:30'
      text: Choose between three cover designs.
  skills: [communication, creativity, empathy]
  school_subjects: [English, History, Languages]
  routes:
    - kind: university
      detail: Most start as editorial assistants after a degree in any subject.
    - kind: work
      detail: Bookshop jobs and paid internships show you what people really read.
  similar_career_ids: [author, librarian, journalist]
  interests:
    realistic: 1.03
    investigative: 2.9
    artistic: 5.39
    social: 2.56
    enterprising: 4.13
    conventional: 4.68
    onet_code: '27-3041.00'
  course_subject_codes: [CAH19-01, CAH24-01-03]
  apprenticeship_references: []

- id: translator
  title: Translator
  alternative_titles: [Interpreter, Subtitler]
  sector: media
  art: input_latin_letters
  summary: Carry meaning from one language into another without losing anything.
  soc_code: '3412'
  pay:
    measure: median
    median: 39459
    source: ONS Annual Survey of Hours and Earnings
    year: 2025
    occupation_group: Authors, writers and translators
  hours:
    pattern: Flexible, and often freelance
  day:
    - time: '09:00'
      text: Translate the instructions for a medical device, where no guess is allowed.
    - time: '11:30'
      text: Correct a machine translation that is fluent but wrong.
    - time: '14:00'
      text: Find an English joke to replace a Spanish one in a subtitle.
    - time: '16:30'
      text: Quote for next week’s job.
  skills: [communication, problem_solving, empathy]
  school_subjects: [Languages, English]
  routes:
    - kind: university
      detail: A languages degree with a year abroad is often followed by a master’s.
    - kind: training
      detail: If you grew up with two languages, a professional diploma can prove your skill.
  similar_career_ids: [diplomat, author, tour-guide]
  interests:
    realistic: 1.89
    investigative: 3.19
    artistic: 4.28
    social: 3.48
    enterprising: 1.9
    conventional: 4.79
    onet_code: '27-3091.00'
  course_subject_codes: [CAH19-04]
  course_title_phrases: [translation, interpreting, modern languages]
  apprenticeship_references: []
