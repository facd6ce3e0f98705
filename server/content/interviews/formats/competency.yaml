id: competency
name: Competency
summary: Tell the story of a time you used a skill.
tip: "Use one real example, in four parts: the situation, your task, your action and the result. School, home, clubs and hobbies all count."
art: open_book
interviewer: {name: Ms Okafor, role: Hiring manager, art: woman_office_worker_dark_skin_tone}
answer_seconds: 300
prompts:
  - id: teamwork
    text: Tell me about a time you worked in a team.
    hint: Say what you did yourself, as well as what the team did.
    skill: teamwork
    topic_terms: [team, group, together, partner, crew, band, cast, squad]
    model_answer: Last term our science group had two weeks to build a model bridge. My job was to keep the four of us on schedule. I made a list of tasks and asked everyone which one suited them. When Ravi was off ill, I stayed at lunch to finish his section. In the end our bridge held six kilograms, and I learned that checking in early saves a panic later.
  - id: solved-problem
    text: Describe a problem you solved.
    hint: Show how you found the cause before you fixed it.
    skill: problem_solving
    topic_terms: [problem, solv, fix, broke, wrong, issue, stuck, stopped, cause]
    model_answer: During our school play in March, the music kept cutting out at rehearsals. I had to fix the problem before opening night. I tested the laptop, the speaker and each cable one at a time, and I found a loose lead. I borrowed a spare from the music room and taped it down. As a result, all three shows ran without a single gap in the sound.
  - id: setback
    text: Tell me about a time something went wrong. What did you do next?
    hint: Spend one sentence on what went wrong and more on your comeback.
    skill: resilience
    topic_terms: [wrong, fail, lost, mistake, miss, dropped, broke, again, setback]
    model_answer: In Year 8 I failed my first trial for the netball team. My goal was to get in at the next trial in January. I asked the coach what had let me down, and she said my passing. I practised against a wall for 20 minutes, three times a week. In the end I made the team, and I learned that asking for feedback works better than guessing.
  - id: led-others
    text: Give an example of when you took the lead.
    hint: Leading can mean organising, listening or going first.
    skill: leadership
    topic_terms: [lead, led, captain, organis, charge, volunteer, ran]
    model_answer: Last spring our form wanted to run a cake sale, but nobody was organising it. My aim was to raise £50 for the local food bank. I volunteered to lead, booked a table and asked six people to bake. I gave the quieter people jobs that they chose themselves. As a result we raised £84, and two of them offered to run the next one.
  - id: deadline
    text: Tell me about a time you had a lot to do and not much time.
    hint: Explain how you decided what came first.
    skill: problem_solving
    topic_terms: [deadline, time, due, busy, plan, schedul, priorit, late]
    model_answer: One week in November I had three pieces of homework due and a swimming gala. I needed to finish everything without missing training. I listed each task with its deadline and started with the history essay, as it was due first. I used my bus journey to learn French words. In the end I handed everything in on time, and I still plan each week on Sunday.
  - id: disagreement
    text: Describe a time you disagreed with someone.
    hint: Show that you listened. You do not need to have won.
    skill: communication
    topic_terms: [disagree, argu, agree, differ, compromis, opinion, view]
    model_answer: During a drama project in Year 9, my partner wanted a funny ending and I disagreed. We had to agree by Friday. I asked her to explain her idea, and I listened without interrupting. Then I suggested trying both endings in front of three classmates. In the end they preferred hers with my last line, and I learned that testing ideas is quicker than arguing.
  - id: helped-someone
    text: Tell me about a time you helped someone who was struggling.
    hint: Leave out their name and anything private.
    skill: empathy
    topic_terms: [help, support, struggl, upset, alone, comfort, worried]
    model_answer: Last September a new student joined our class and spent every break alone. I wanted to help him feel welcome without making a fuss. I asked what he liked doing, and he said chess. I showed him where the club met and went with him for the first two weeks. Now he has his own group of friends, and I learned to ask before deciding what someone needs.
  - id: new-idea
    text: Tell me about an idea you had that made something better.
    hint: Small ideas count. What changed because of yours?
    skill: creativity
    topic_terms: [idea, improv, better, design, invent, creat, suggest, thought]
    model_answer: Last year hardly anyone used our school library at lunch. As a library helper, my job was to get more people in. I suggested an idea for mystery books, wrapped in paper with three clues on the front. I wrapped 30 books and made a poster for each corridor. As a result, every one was borrowed within a week, and the librarian now does it each term.
  - id: learned-skill
    text: Describe a time you learned something difficult.
    hint: Explain your method, and what you did when you got stuck.
    skill: resilience
    topic_terms: [learn, practis, practic, difficult, hard, taught, tricky]
    model_answer: Over the summer I started learning to code, and I found loops really difficult. My goal was to make a quiz game before term began. I broke it into small steps and practised for 30 minutes a day. When I got stuck, I printed each value to see what was happening. In the end I finished a game with 15 questions, and my cousins still play it.
  - id: explained-something
    text: Tell me about a time you explained something clearly.
    hint: How did you check that they understood?
    skill: communication
    topic_terms: [explain, taught, teach, show, underst, present, describ]
    model_answer: In December my grandad got his first smartphone and could not make video calls. I needed to explain it so that he could manage alone. I drew four steps on a card, using pictures instead of technical words. Then I asked him to call me from the next room while I kept quiet. Now he rings us every Sunday, and I learned that people remember what they do themselves.
  - id: mistake
    text: Tell me about a mistake you made and how you put it right.
    hint: Own it without blaming anyone else.
    skill: resilience
    topic_terms: [mistake, wrong, forgot, sorry, apolog, accident, fault]
    model_answer: Last term I put the wrong date on a poster for our art club show. I had to correct my mistake before families made plans. I told the teacher straight away and apologised. Then I replaced all 12 posters and wrote a notice for form tutors. In the end everyone came on the right day, and now I ask someone to check my work before I print it.
  - id: responsibility
    text: Describe a time someone trusted you with a responsibility.
    hint: Pets, siblings, money and equipment are all good examples.
    skill: leadership
    topic_terms: [trust, responsib, charge, look after, looked after, rely, relied, care]
    model_answer: In August our neighbour went away for ten days and trusted me with her two rabbits. I was responsible for feeding and cleaning them. I wrote down her instructions and set a morning and evening alarm. When one stopped eating, I told my mum and we rang the vet. As a result it was treated quickly, and she has asked me to look after them again.
  - id: feedback
    text: Tell me about a time you used feedback to improve.
    hint: Say what the feedback was, and exactly what you changed.
    skill: resilience
    topic_terms: [feedback, advice, improv, comment, told me, said, marked]
    model_answer: In Year 9 my English teacher gave me feedback that my essays had good ideas but no order. My target was to fix that by the next assessment. I started writing a five-line plan before every essay, and I showed her the first two. I also read each paragraph aloud. As a result my mark went up from 14 to 21, and I now plan in history too.
  - id: changed-plan
    text: Describe a time your plans changed at the last minute.
    hint: Show how you stayed calm and found another way.
    skill: problem_solving
    topic_terms: [chang, cancel, instead, last minute, adapt, sudden, rain]
    model_answer: Last June I was helping with games for 18 Cubs when heavy rain cancelled our outdoor plan. I had to find something else in ten minutes. I checked the cupboard and found cones and beanbags. I changed our treasure hunt into an indoor relay and asked the older ones to be captains. In the end they played for the whole hour, and now I always bring a spare plan.
  - id: persuaded
    text: Tell me about a time you persuaded someone.
    hint: What did they care about, and what evidence did you bring?
    skill: communication
    topic_terms: [persuad, convinc, agree, mind, argu, case, campaign]
    model_answer: Last year the only water fountain at school always had a long queue. I wanted to persuade our head of year to add another. I counted the queue every break for one week and surveyed 60 students. Then I showed her that people were late to lessons, which I knew she cared about. As a result she agreed, and a second fountain was fitted at Easter.
