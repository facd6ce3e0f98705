id: law
subject: Law
art: balance_scale
brief: Learn to think like a lawyer, then defend a student accused of theft. Based on the law of England and Wales.
skills: [communication, problem_solving]
sector_ids: [law, public-service]
career_ids:
  - barrister
  - solicitor
  - judge
  - crown-prosecutor
  - paralegal
  - member-of-parliament
host:
  name: Ms Whitlock
  role: Law lecturer and barrister
  art: woman_judge_medium_skin_tone
days:
  - title: What is law?
    art: scroll
    steps:
      - scene: Law students don’t memorise every rule. They learn to find a rule, work out what it means and argue about how it applies. Scotland and Northern Ireland have their own systems, but the skills are the same.
      - sort: Is each case criminal or civil?
        groups:
          Criminal:
            - A driver is prosecuted for speeding
            - A man is charged with burglary
          Civil:
            - A builder is sued over a leaky roof
            - Neighbours dispute a fence
        explanation: In criminal cases the state seeks to punish. Civil cases settle disputes, usually with money.
      - order: Rank these courts, lowest first.
        items:
          - Magistrates’ court
          - Crown Court
          - Court of Appeal
          - Supreme Court
        explanation: Lower courts must follow the rulings of the appeal courts above them. That’s called precedent.
      - read: An ambulance drives in to save a child. What is its driver’s best argument?
        document:
          title: Park by-law
          lines:
            - No vehicles are allowed in the park.
            - 'Purpose: to keep people who use the park safe.'
        correct: The rule was meant to protect people
        incorrect:
          - An ambulance isn’t really a vehicle
          - The driver hadn’t read the sign
        explanation: Judges look at a rule’s purpose as well as its words. Not knowing the law is no defence.
      - write: Rewrite the park rule so that it works better.
        model_answer: No motor vehicle may be driven in the park, except emergency vehicles, mobility aids and vehicles used to look after the park.
        criteria:
          - Says what counts as a vehicle
          - Has sensible exceptions
          - Is still short
    ending: You can find your way around the system. Tomorrow you get a client.
  - title: The meaning of theft
    art: books
    steps:
      - scene: Your client is Jordan, 18. He left a café with someone else’s £200 headphones and is charged with theft. Before we hear his side, let’s read the law.
      - read: How much of this must the prosecution prove?
        document:
          title: Theft Act 1968, section 1
          lines:
            - A person is guilty of theft if he dishonestly appropriates property belonging to another with the intention of permanently depriving the other of it.
        correct: Every part
        incorrect:
          - Any one part
          - Most of it
        explanation: Lawyers split an offence into elements. If one is missing, there’s no theft. “Appropriates” means treating something as yours.
      - sort: Crimes have an act and a state of mind. Sort the elements.
        groups:
          The act:
            - Appropriating
            - Property
            - Belonging to another
          The mind:
            - Dishonestly
            - Intending to keep it for good
        explanation: The Latin names are actus reus and mens rea. The same act can be a crime or an accident, depending on the mind.
      - quiz: Which of these people has committed theft?
        correct: Bea, who pockets a dropped wallet with a name in it
        incorrect:
          - Al, who takes the wrong coat by mistake
          - Cy, who borrows a pen and returns it
        explanation: Bea could easily trace the owner, so keeping it is dishonest. Al isn’t dishonest, and Cy never meant to keep the pen.
      - choice: Jordan says that he owns an identical pair and thought these were his. Which element do you contest?
        best:
          text: Dishonesty
          outcome: Exactly. Someone who truly believes that a thing is theirs isn’t dishonest.
        fair:
          text: Intending to keep them
          outcome: It’s arguable, but he did mean to keep what he thought was his.
        poor:
          text: That they belonged to another
          outcome: The owner has a receipt. You’d lose the point and the court’s patience.
    ending: You’ve taken a statute apart. Next comes the evidence.
  - title: Weighing evidence
    art: magnifying_glass_tilted_left
    steps:
      - scene: The prosecution has sent its evidence. Jordan doesn’t have to prove that he’s innocent. They have to prove that he’s guilty, so read every line as if it might be wrong.
      - quiz: How certain must the court be to convict?
        correct: Sure
        incorrect:
          - More likely than not
          - Fairly suspicious
        explanation: It’s also called beyond reasonable doubt. “More likely than not” is the lower standard for civil cases.
      - read: Which line is opinion rather than something that he saw?
        document:
          title: Statement of Mr Pike, customer
          lines:
            - I was at the far end, by the door.
            - The café was packed.
            - I was reading, and glanced up.
            - He put them in his bag at 16:10.
            - He obviously knew they weren’t his.
        correct: He obviously knew
        incorrect:
          - He put them in his bag
          - The café was packed
        explanation: A witness can say what he saw and heard. He can’t see into Jordan’s mind.
      - sort: Whose case does each fact help?
        groups:
          Defence:
            - Jordan has a receipt for the same model
            - He stayed chatting for ten minutes
          Prosecution:
            - The owner’s pair has a small sticker
            - He took two days to hand them in
        explanation: Good lawyers study the bad facts hardest, because the other side certainly will.
      - choice: Jordan asks, “Should I say I was ill for those two days? I wasn’t.”
        best:
          text: Say that you can’t put a lie to the court
          outcome: 'He tells you the truth: he didn’t open his bag until Monday.'
        fair:
          text: Tell him it wouldn’t be believed anyway
          outcome: He drops it, but thinks that a better lie would do.
        poor:
          text: Tell him it might help
          outcome: Your first duty is to the court. Misleading it would end your career.
      - write: What other evidence would you look for, and why?
        model_answer: I’d ask for the café’s video, to see if he looked around or hid them. I’d also ask his mum whether his own pair was at home that day, which would explain the mistake.
        criteria:
          - Names something specific
          - Links it to dishonesty
    ending: You’ve found the gaps in their case. Tomorrow you learn to use them.
  - title: The art of argument
    art: speech_balloon
    steps:
      - scene: Advocacy isn’t shouting “Objection!” We don’t even do that here. It’s building a path of small steps, so that the court arrives at your answer by itself.
      - order: Lawyers structure an argument in four moves. Put these in order.
        items:
          - The issue is whether he was dishonest
          - In law, an honest belief in ownership is a defence
          - Jordan owns an identical pair
          - So he is not guilty
        explanation: Issue, rule, application, conclusion. You’ll use it in nearly every law exam.
      - sort: You may lead the other side’s witness, but not your own. Who gets each question?
        groups:
          Jordan:
            - What did you do next?
            - Why did you pick them up?
          Mr Pike:
            - The café was crowded, wasn’t it?
            - You were reading, weren’t you?
        explanation: Your own witness tells the story in his words. In cross-examination you state short facts and ask for agreement.
      - read: Which bad fact does this help you to answer?
        document:
          title: An earlier case (made up)
          lines:
            - A woman took the wrong black umbrella from a stand.
            - She was careless, and didn’t check the handle.
            - The appeal court held that carelessness is not dishonesty.
        correct: He missed the sticker
        incorrect:
          - He waited two days
          - The headphones cost £200
        explanation: Reasoning by comparison is the heart of case law. Not checking a sticker is like not checking a handle.
      - write: The prosecutor will say, “He kept them for two days.” Write your reply.
        model_answer: They sat in his bag over the weekend, unseen. On Monday he found two pairs and took one straight back to the café. A thief doesn’t return things that nobody has asked him for.
        criteria:
          - Faces the point directly
          - Uses the facts
          - Turns it to his advantage
    ending: Your questions are ready. The trial is tomorrow at ten.
  - title: The trial
    art: classical_building
    steps:
      - scene: This is it. Three magistrates, one prosecutor and Jordan in a borrowed tie. Stand up, slow down and remember that the only issue is dishonesty.
      - order: Put the trial in order.
        items:
          - The prosecution opens its case
          - Prosecution witnesses give evidence
          - Jordan gives evidence
          - The defence makes its closing speech
          - The verdict
        explanation: The accuser goes first because they carry the burden of proof. The defence has the last word.
      - choice: Mr Pike admits that he saw Jordan for about two seconds through a crowd. What next?
        best:
          text: “No further questions.”
          outcome: You sit down with the point won, and save it for your speech.
        fair:
          text: “So you can’t be sure of much, can you?”
          outcome: He bristles and says that he’s sure enough. The point is blunted.
        poor:
          text: “Then why do you say that he knew?”
          outcome: “Because he looked shifty!” You asked one question too many.
      - read: Which point is strongest for the defence?
        document:
          title: Café video, agreed by both sides
          lines:
            - 16:09 The owner goes to the counter
            - 16:10 Jordan packs his books and the headphones without looking up
            - 16:12 He pays with his own bank card
            - 16:20 He waves to staff and leaves
        correct: He made no attempt to hide who he was
        incorrect:
          - The owner left them unattended
          - The video has no sound
        explanation: Paying by card and lingering fits an honest mistake. Blaming the owner says nothing about Jordan’s mind.
      - quiz: Suppose that the magistrates think he probably knew, but aren’t sure. What is the verdict?
        correct: Not guilty
        incorrect:
          - Guilty, with a lighter sentence
          - A new trial with a jury
        explanation: “Probably” isn’t enough. The system accepts that some guilty people go free, so that innocent people are rarely convicted.
      - write: Give your closing speech.
        model_answer: Jordan took the headphones, but theft needs dishonesty. He owns the same pair, paid with his own card and brought them back himself. The only witness glanced up for two seconds. You cannot be sure that this was anything but a mistake.
        criteria:
          - Names the issue
          - Uses two pieces of evidence
          - Reminds them that they must be sure
    ending: 'The magistrates return: not guilty. Jordan shakes your hand, and can’t stop.'
