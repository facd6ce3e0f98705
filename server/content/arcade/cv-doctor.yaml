# Fictional applicants. A play shows faulty_text in place of text on three lines of a CV.
- name: Amara Okoye
  career_id: sales-assistant
  art: woman_dark_skin_tone_curly_hair
  lines:
    - section: Contact
      text: amara.okoye@example.com
      faulty_text: xx.party.queen.xx@example.com
      explanation: Use an email address based on your name.
    - section: Profile
      text: Friendly student who enjoys helping customers.
      faulty_text: I just need money, so any job will do.
      explanation: Say what you offer, not only what you want.
    - section: Experience
      text: Charity shop volunteer, 2024 to 2025
      faulty_text: Charity shop volunteer, 2025 to 2023
      explanation: These dates run backwards.
    - section: Experience
      text: Served about 40 customers each Saturday.
      faulty_text: Did stuff in the shop.
      explanation: Say exactly what you did. Numbers help.
    - section: Education
      text: Eight GCSEs, including English and maths
      faulty_text: Eight GCSEs, including Inglish and maths
      explanation: “English” is misspelt.
    - section: Skills
      text: Using a till and counting change
      faulty_text: Perfect at absolutely everything
      explanation: Name real skills that you can prove.
- name: Tom Kowalski
  career_id: software-developer
  art: man_light_skin_tone_red_hair
  lines:
    - section: Contact
      text: Leeds. Phone and email on each page.
      faulty_text: Leeds. National Insurance number QQ123456C.
      explanation: Keep your National Insurance number off your CV.
    - section: Profile
      text: Keen coder looking for a software apprenticeship.
      faulty_text: Keen coder looking for a career in hairdressing.
      explanation: Match your profile to the job that you are applying for.
    - section: Experience
      text: Built a homework app used by 60 classmates.
      faulty_text: Built a homework app, it was well good lol.
      explanation: Leave out slang and text speak.
    - section: Experience
      text: Helped to run the school coding club.
      faulty_text: Invented the internet.
      explanation: Never make things up. Employers check.
    - section: Education
      text: A levels in computing, maths and art
      faulty_text: A levels in some subjects
      explanation: Name your subjects.
    - section: Skills
      text: Python, testing and attention to detail
      faulty_text: Python, testing and attention to detial
      explanation: “Detail” is misspelt, of all words.
- name: Zainab Hussain
  career_id: healthcare-assistant
  art: woman_with_headscarf_medium_skin_tone
  lines:
    - section: Contact
      text: zainab.hussain@example.com
      faulty_text: zainab.hussain@example
      explanation: This email address is incomplete.
    - section: Profile
      text: Calm, patient and a good listener.
      faulty_text: CALM, PATIENT AND A GOOD LISTENER!!!
      explanation: Capitals and exclamation marks look like shouting.
    - section: Experience
      text: Visited care home residents every week.
      faulty_text: Visited Mrs Patel in room 4, who has dementia.
      explanation: Never share other people’s private details.
    - section: Experience
      text: Organised a quiz for 25 residents.
      faulty_text: Organised a quiz for there residents.
      explanation: It should be “their”, not “there”.
    - section: Education
      text: Level 3 health and social care, 2025
      faulty_text: Level 3 health and social care, 1925
      explanation: 'Check your dates: this one is a century out.'
    - section: References
      text: Available on request
      faulty_text: My mum says I’m brilliant
      explanation: A referee should be a teacher or an employer, not family.
- name: Callum Reid
  career_id: chef
  art: man_medium_light_skin_tone_curly_hair
  lines:
    - section: Contact
      text: Glasgow. callum.reid@example.com
      faulty_text: Glasgow. Just find me on the socials.
      explanation: Give a proper way to contact you.
    - section: Profile
      text: Hard-working cook who stays calm when it’s busy.
      faulty_text: Hard-working cook who hates being told what to do.
      explanation: Keep your profile positive.
    - section: Experience
      text: Kitchen assistant at Harbour Café, 2025
      faulty_text: Kitchen assistant at [insert name here], 2025
      explanation: Some template text has been left in.
    - section: Experience
      text: Prepared salads and desserts for 80 guests.
      faulty_text: Prepared salads and deserts for 80 guests.
      explanation: Puddings are “desserts”. Deserts are full of sand.
    - section: Education
      text: Level 2 food hygiene certificate
      faulty_text: Level 2 food hygiene certificate (my mate’s)
      explanation: List only your own qualifications.
    - section: Interests
      text: Baking bread and five-a-side football
      faulty_text: Sleeping and scrolling
      explanation: Choose interests that show something about you.
- name: Mei Chen
  career_id: electrician
  art: woman_light_skin_tone
  lines:
    - section: Contact
      text: Bristol. mei.chen@example.com
      faulty_text: Bristol. Bank card PIN 4821.
      explanation: Never put bank details on a CV.
    - section: Profile
      text: Practical problem solver who works safely.
      faulty_text: Practical problem solver who ignores boring safety rules.
      explanation: Safety matters in every job, and most of all in this one.
    - section: Experience
      text: Wired the lights for two school plays.
      faulty_text: Wired the the lights for two school plays.
      explanation: A word is repeated. Read your CV aloud.
    - section: Experience
      text: Left my Saturday job to focus on exams.
      faulty_text: Left my Saturday job because my boss was useless.
      explanation: Never criticise an old employer.
    - section: Education
      text: GCSE physics grade 6, maths grade 7
      faulty_text: GCSE physics grade 6, maths grade 14
      explanation: The top GCSE grade is 9.
    - section: Skills
      text: Reading diagrams and measuring accurately
      faulty_text: Reading diagrams and mesuring accurately
      explanation: “Measuring” is misspelt.
- name: Dylan Evans
  career_id: nursery-worker
  art: man_medium_dark_skin_tone
  lines:
    - section: Contact
      text: dylan.evans@example.com
      faulty_text: dylan.evans@example.com, password Dragon12
      explanation: Never share a password.
    - section: Profile
      text: I am a caring and reliable student.
      faulty_text: i am a caring and reliable student
      explanation: Start with a capital letter and end with a full stop.
    - section: Experience
      text: Read with Year 2 pupils twice a week.
      faulty_text: Was around some kids sometimes.
      explanation: Say what you did and how often.
    - section: Experience
      text: Planned craft sessions for 15 children.
      faulty_text: Planned craft sessions for 15 childs.
      explanation: The plural is “children”.
    - section: Education
      text: Studying for a T Level in early years
      faulty_text: Went to school (had to)
      explanation: Name your course or qualifications.
    - section: Skills
      text: First aid, storytelling and speaking Welsh
      faulty_text: Height 180 cm, single, Scorpio
      explanation: Personal details like these do not belong on a CV.
- name: Priya Nair
  career_id: journalist
  art: woman_medium_dark_skin_tone
  lines:
    - section: Contact
      text: Leicester. priya.nair@example.com
      faulty_text: Leicester. gossip_goblin99@example.com
      explanation: Use an email address based on your name.
    - section: Profile
      text: Curious writer who checks every fact.
      faulty_text: Curious writer who never lets facts spoil a story.
      explanation: Show that you share the values of the job.
    - section: Experience
      text: Edited the school magazine for two years.
      faulty_text: Edited the school magazine for thirty years.
      explanation: A school leaver cannot have 30 years’ experience.
    - section: Experience
      text: Interviewed our MP about bus fares.
      faulty_text: Interviewed our MP about bus fairs.
      explanation: The price of a ticket is a “fare”.
    - section: Education
      text: A levels in English, politics and French
      faulty_text: A levels in English, politics and
      explanation: This line has been cut off.
    - section: Skills
      text: Proofreading and video editing
      faulty_text: Synergistic blue-sky thought leadership
      explanation: Use plain words, not buzzwords.
- name: Jordan Blake
  career_id: animal-care-worker
  art: person_medium_skin_tone
  lines:
    - section: Contact
      text: Belfast. jordan.blake@example.com
      faulty_text: Belfast. Don’t contact me before noon.
      explanation: Make it easy for an employer to reach you.
    - section: Profile
      text: I would love to work at your animal shelter.
      faulty_text: I would love to work at your bank.
      explanation: This was left over from another application.
    - section: Experience
      text: Walked six dogs for neighbours each week.
      faulty_text: Walked six dog’s for neighbours each week.
      explanation: A plural needs no apostrophe.
    - section: Experience
      text: Raised £300 for a cat rescue charity.
      faulty_text: Raised loads of cash, like, a ton.
      explanation: Give the real figure, in formal language.
    - section: Education
      text: Level 2 animal care, passed with merit
      faulty_text: Level 2 animal care, past with merit
      explanation: It should be “passed”, not “past”.
    - section: Skills
      text: Punctual, gentle and happy to work outdoors
      faulty_text: Usually late, but worth the wait
      explanation: Employers need people whom they can rely on.
