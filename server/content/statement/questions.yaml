# The three questions of the UCAS personal statement, in our words, each with its guide.
- id: motivation
  short_title: Why
  title: Why do you want to study this course?
  art: light_bulb
  purpose: Show what pulled you into the subject and what you did to find out more.
  prompts:
    - Which question in this subject can you not leave alone?
    - What have you read, watched or tried that nobody set as homework?
    - Which part of the course are you most curious about, and where might it lead?
  steps:
    - Start with one real moment, idea or problem.
    - Say what you did next to explore it.
    - Explain what changed in your thinking.
    - Link that to something you will study on the course.
  pitfalls:
    - Opening with "I have always been passionate about" or a famous quotation.
    - Naming one university. All five choices read the same statement.
- id: studies
  short_title: Studies
  title: How have your studies prepared you for it?
  art: books
  purpose: Pick a few pieces of school or college work and show the skills they gave you.
  prompts:
    - Which topic, project or practical came closest to this course?
    - What did you find hard, and how did you get better at it?
    - How has one of your subjects helped you understand another?
  steps:
    - Choose two or three pieces of work, not every subject.
    - Say exactly what you did in each.
    - Name the skill or idea you took from it.
    - Say why the course needs that skill.
  pitfalls:
    - Listing subjects and grades. They are already on your application.
    - Claiming a skill without an example that proves it.
- id: experience
  short_title: Beyond
  title: What have you done outside education, and why is it useful?
  art: rocket
  purpose: Jobs, caring for family, clubs, volunteering and things you make at home all count.
  prompts:
    - When has somebody relied on you?
    - What have you made, organised or fixed in your own time?
    - What did a job, visit or online programme show you about this field?
  steps:
    - Pick the two experiences that taught you most.
    - Describe one thing that you did yourself in each.
    - Say what you learned, even if it went wrong.
    - End with one line about what you are ready for next.
  pitfalls:
    - A long list of hobbies with nothing about what they taught you.
    - Thinking that only formal work experience counts.
