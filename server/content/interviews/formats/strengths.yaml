id: strengths
name: Strengths
summary: Quick questions about what makes you tick.
tip: There are no right answers here. Say what is true for you, give a reason and add one quick example.
art: high_voltage
interviewer: {name: Dev, role: Early careers coach, art: man_teacher_medium_dark_skin_tone}
answer_seconds: 90
prompts:
  - id: energy
    text: What gives you energy?
    hint: Think of when you feel most awake.
    skill: communication
    model_answer: I love making things with my hands, because I can see my progress. Last month I built a bird box from two old shelves and could not wait to get home to it.
  - id: good-day
    text: What does a really good day look like for you?
    hint: Pick the part that makes it good.
    skill: communication
    model_answer: I enjoy days when I finish something hard, because it leaves me feeling proud. Last Saturday I ran my first 5 km and I was smiling all afternoon.
  - id: comes-easily
    text: What comes easily to you?
    hint: It may be so easy that you hardly notice it.
    skill: communication
    model_answer: I am good at remembering names, because I am curious about people. For example, at camp in July I knew all 24 people by the first evening.
  - id: start-or-finish
    text: Do you prefer starting things or finishing them?
    hint: Choose one. Both are useful.
    skill: resilience
    model_answer: I prefer finishing, because I enjoy getting the details right. In our last history project I checked all 12 slides and fixed the dates before we presented.
  - id: friends-say
    text: How would your friends describe you?
    hint: One word with proof beats five without.
    skill: empathy
    model_answer: My friends would say I am calm, because I slow down when others panic. When we missed our bus in May, I found another route in two minutes.
  - id: lose-time
    text: What makes you lose track of time?
    hint: Say which bit of it hooks you.
    skill: creativity
    model_answer: I love drawing comics, because each page is a puzzle about how to tell the story. Last Sunday I spent three hours on one chase scene without noticing.
  - id: team-role
    text: Which role do you usually take in a group?
    hint: Planner, ideas person, peacemaker, checker or something else?
    skill: teamwork
    model_answer: I am usually the planner, because I like everyone to know what they are doing. In geography last term I split our project into four jobs and we finished early.
  - id: left-on-list
    text: Which job always gets left on your to-do list?
    hint: Be honest, then say how you deal with it.
    skill: resilience
    model_answer: I tend to leave tidying my notes, because it feels less urgent than homework. Last term I started doing it for ten minutes each Friday, and revising is much easier.
  - id: proud
    text: What are you most proud of?
    hint: Effort matters more than trophies.
    skill: resilience
    model_answer: I am proud of learning to swim at 12, because I used to be scared of deep water. Last summer I swam ten lengths without stopping.
  - id: learn-best
    text: How do you like to learn something new?
    hint: Watching, reading, asking or having a go?
    skill: problem_solving
    model_answer: I like to have a go first, because mistakes show me what to ask. When I learned to bake bread, I made three flat loaves before I understood yeast.
  - id: big-picture
    text: Do you prefer the big picture or the small details?
    hint: Think about what you notice first.
    skill: problem_solving
    model_answer: I prefer details, because one small error can spoil good work. For example, I spotted that our concert tickets said Thursday instead of Tuesday before 200 were printed.
  - id: motivation
    text: What keeps you going when a task is boring?
    hint: Share a trick that works for you.
    skill: resilience
    model_answer: I like turning it into a challenge, because beating a target is fun. Last week I timed myself on 40 Spanish words and tried to go faster each night.
  - id: favourite-subject
    text: Which subject do you look forward to, and why?
    hint: Name the kind of thinking you enjoy in it.
    skill: communication
    model_answer: My favourite is biology, because I like finding out how living things work. Last term we looked at onion cells, and I stayed behind to try two more slides.
  - id: asked-for-help
    text: What do people come to you for?
    hint: Their requests are clues to your strengths.
    skill: empathy
    model_answer: I am the person people ask to listen, because I do not rush to judge. For example, before our exams in June, three friends talked their worries through with me.
  - id: speak-up
    text: Would you rather lead the way or support from behind?
    hint: Employers need both kinds of people.
    skill: leadership
    model_answer: I would rather support, because I enjoy making things run smoothly. In our last school show I organised 35 props, and nobody missed a cue.
